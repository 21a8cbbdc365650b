from ipaddress import IPv6Address, IPv6Network

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from danji.core.redis import TIMEOUT_OPTIONS
from danji.core.settings import Settings

IPV6_SUBNET_PREFIX_LENGTH = 64


def get_address_key() -> str:
    """Return the client's address or, for IPv6, its subnet, in which it can use any address."""
    remote_address = get_remote_address()
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    subnet = IPv6Network((address, IPV6_SUBNET_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or subnet)


limiter = Limiter(get_address_key)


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
        # Counting an accepted request afterwards has no fallback, and must not fail the request.
        RATELIMIT_SWALLOW_ERRORS=True,
    )
    limiter.init_app(app)
