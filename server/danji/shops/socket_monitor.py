"""Compares this process's sockets with PostgreSQL, because Redis can lose any event.

An event is lost during a Redis outage, and when a process dies between its commit and its emit.
The socket stays connected, so the device has no reason of its own to fetch.
"""

import logging
from dataclasses import dataclass
from uuid import UUID

from flask import Flask
from sqlalchemy import select

from danji.accounts.models import AccountSession
from danji.core.database import db
from danji.core.realtime import disconnect_socket, socketio
from danji.shops.models import Shop

logger = logging.getLogger(__name__)

CHECK_INTERVAL_SECONDS = 5


@dataclass
class MonitoredSocket:
    session_id: UUID
    # The shop's revision at the handshake or at the last check.
    revision: int


class SocketMonitor:
    def __init__(self, app: Flask) -> None:
        self._app = app
        self._sockets: dict[str, MonitoredSocket] = {}
        self._is_running = False

    def add_socket(self, socket_id: str, socket: MonitoredSocket) -> None:
        self._sockets[socket_id] = socket
        if not self._is_running:
            self._is_running = True
            socketio.start_background_task(self._run_checks)

    def remove_socket(self, socket_id: str) -> None:
        self._sockets.pop(socket_id, None)

    def _run_checks(self) -> None:
        while True:
            socketio.sleep(CHECK_INTERVAL_SECONDS)
            try:
                with self._app.app_context():
                    check_sockets(dict(self._sockets))
            except Exception:
                logger.exception("cannot check the connected sockets")


def check_sockets(sockets: dict[str, MonitoredSocket]) -> None:
    """Announce each new revision, and close the sockets of revoked sessions."""
    if not sockets:
        return
    rows = db.session.execute(
        select(AccountSession.id, Shop.revision)
        .join(Shop, Shop.owner_id == AccountSession.account_id)
        .where(AccountSession.id.in_({socket.session_id for socket in sockets.values()}))
    )
    revisions = {row.id: row.revision for row in rows}
    for socket_id, socket in sockets.items():
        revision = revisions.get(socket.session_id)
        if revision is None:
            disconnect_socket(socket_id)
        elif revision != socket.revision:
            socket.revision = revision
            payload = {"revision": revision}
            socketio.emit("shop:changed", payload, to=socket_id, ignore_queue=True)  # type: ignore[call-arg]
