from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from danji.core.redis import TIMEOUT_OPTIONS
from danji.core.settings import Settings

limiter = Limiter(get_remote_address)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_ENABLED=settings.ratelimit_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            **TIMEOUT_OPTIONS,
        },
        # During a Redis outage each process counts on its own.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
