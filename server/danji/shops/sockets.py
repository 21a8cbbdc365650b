"""Authenticates a Socket.IO handshake and joins the socket to its shop's room."""

from typing import cast

from flask import Flask, current_app, request, session
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError

from danji.accounts.sessions import decode_session_token
from danji.core.error_handlers import DATABASE_OUTAGE_ERRORS
from danji.core.errors import ApiError
from danji.core.realtime import get_shop_room, register_socket, unregister_socket
from danji.shops.blueprint import load_session_shop
from danji.shops.socket_monitor import MonitoredSocket, SocketMonitor


def register_socket_handlers(app: Flask, socketio: SocketIO) -> None:
    app.extensions["socket_monitor"] = SocketMonitor(app)
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)


def get_socket_monitor() -> SocketMonitor:
    return cast(SocketMonitor, current_app.extensions["socket_monitor"])


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


def handle_connect(auth: object = None) -> None:
    """Accept `auth: {token}`. A refusal's message is the API error code."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        claims = decode_session_token(str(token))
        shop = load_session_shop(claims)
    except ApiError as error:
        raise ConnectionRefusedError(error.code) from error
    except DATABASE_OUTAGE_ERRORS as error:
        # Any other exception leaves the handshake unanswered, and the device waits forever.
        raise ConnectionRefusedError("unavailable") from error
    register_socket(claims.session_id, get_socket_id())
    session["session_id"] = claims.session_id
    join_room(get_shop_room(shop.id))
    socket = MonitoredSocket(claims.session_id, shop.revision)
    get_socket_monitor().add_socket(get_socket_id(), socket)


def handle_disconnect(reason: str) -> None:
    get_socket_monitor().remove_socket(get_socket_id())
    unregister_socket(session["session_id"], get_socket_id())
