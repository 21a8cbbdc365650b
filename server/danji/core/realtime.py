"""Socket.IO events. Each shop has a room, and Redis carries events between processes."""

from collections.abc import Iterable
from datetime import timedelta
from typing import Any, cast
from uuid import UUID

from flask_socketio import SocketIO

from danji.core.database import run_after_commit
from danji.core.redis import build_redis_key, get_redis, redis_breaker

# Removes the socket ids that a crashed process left behind.
SOCKET_REGISTRY_LIFETIME = timedelta(days=365)

socketio = SocketIO()


def get_shop_room(shop_id: UUID) -> str:
    return f"shop:{shop_id}"


def emit_after_commit(shop_id: UUID, event: str, payload: Any) -> None:
    run_after_commit(lambda: socketio.emit(event, payload, to=get_shop_room(shop_id)))


def register_socket(session_id: UUID, socket_id: str) -> None:
    key = build_redis_key("sockets", session_id)
    pipeline = get_redis().pipeline()
    pipeline.sadd(key, socket_id)
    pipeline.expire(key, SOCKET_REGISTRY_LIFETIME)
    redis_breaker.run_command(pipeline.execute)


def unregister_socket(session_id: UUID, socket_id: str) -> None:
    key = build_redis_key("sockets", session_id)
    redis_breaker.run_command(lambda: get_redis().srem(key, socket_id))


def disconnect_socket(socket_id: str) -> None:
    socketio.server.disconnect(socket_id, namespace="/")  # type: ignore[attr-defined]


def close_sockets_after_commit(session_ids: Iterable[UUID]) -> None:
    """Disconnect the sockets of these sessions, whichever process holds them."""
    keys = [build_redis_key("sockets", session_id) for session_id in session_ids]

    def close_sockets() -> None:
        for key in keys:
            for socket_id in cast(set[str], get_redis().smembers(key)):
                disconnect_socket(socket_id)

    run_after_commit(lambda: redis_breaker.run_command(close_sockets))
