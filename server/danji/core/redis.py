from typing import cast

from flask import current_app
from redis import Redis

from danji.core.settings import Settings, get_settings

TIMEOUT_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 2}


def create_redis_client(settings: Settings) -> Redis:
    return Redis.from_url(settings.redis_url, decode_responses=True, **TIMEOUT_OPTIONS)


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])


def build_redis_key(*parts: object) -> str:
    return ":".join([get_settings().redis_key_prefix, *map(str, parts)])
