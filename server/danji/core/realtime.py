"""Socket.IO events. Each shop has a room, and Redis carries events between processes."""

from collections.abc import Iterable
from datetime import timedelta
from typing import Any, cast
from uuid import UUID

from flask_socketio import SocketIO

from danji.core.database import run_after_commit
from danji.core.redis import build_redis_key, get_redis

# Removes the socket ids that a crashed process left behind.
SOCKET_REGISTRY_LIFETIME = timedelta(days=365)

socketio = SocketIO()


def get_shop_room(shop_id: UUID) -> str:
    return f"shop:{shop_id}"


def emit_after_commit(shop_id: UUID, event: str, payload: Any) -> None:
    run_after_commit(lambda: socketio.emit(event, payload, to=get_shop_room(shop_id)))


def register_socket(session_id: UUID, socket_id: str) -> None:
    key = build_redis_key("sockets", session_id)
    get_redis().sadd(key, socket_id)
    get_redis().expire(key, SOCKET_REGISTRY_LIFETIME)


def unregister_socket(session_id: UUID, socket_id: str) -> None:
    get_redis().srem(build_redis_key("sockets", session_id), socket_id)


def close_sockets_after_commit(session_ids: Iterable[UUID]) -> None:
    """Disconnect the sockets of these sessions, whichever process holds them."""
    keys = [build_redis_key("sockets", session_id) for session_id in session_ids]

    def close_sockets() -> None:
        for key in keys:
            for socket_id in cast(set[str], get_redis().smembers(key)):
                socketio.server.disconnect(socket_id, namespace="/")  # type: ignore[attr-defined]

    run_after_commit(close_sockets)
