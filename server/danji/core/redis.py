import logging
import time
from collections.abc import Callable
from typing import cast

from flask import current_app
from kombu.exceptions import OperationalError as BrokerError
from redis import Redis, RedisError

from danji.core.settings import Settings, get_settings

logger = logging.getLogger(__name__)

TIMEOUT_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 2}
BREAKER_OPEN_SECONDS = 5


class CircuitBreaker:
    """Skips commands for a while after one fails, so that a hanging Redis delays few requests."""

    def __init__(self) -> None:
        self._open_until = 0.0

    def run_command(self, command: Callable[[], object]) -> None:
        """Run a Redis command whose loss the caller recovers from by polling PostgreSQL."""
        if time.monotonic() < self._open_until:
            return
        try:
            command()
        except (RedisError, BrokerError):
            self._open_until = time.monotonic() + BREAKER_OPEN_SECONDS
            logger.exception("Redis is unavailable")


redis_breaker = CircuitBreaker()


def create_redis_client(settings: Settings) -> Redis:
    return Redis.from_url(settings.redis_url, decode_responses=True, **TIMEOUT_OPTIONS)


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])


def build_redis_key(*parts: object) -> str:
    return ":".join([get_settings().redis_key_prefix, *map(str, parts)])
