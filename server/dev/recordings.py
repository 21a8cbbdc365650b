"""What the fakes have sent, kept in Redis so that every process sees it."""

import json
from typing import Any, cast

from danji.core.redis import build_redis_key, get_redis


def add_recording(kind: str, entry: dict[str, Any]) -> None:
    get_redis().rpush(build_redis_key("dev", "recordings", kind), json.dumps(entry))


def list_recordings(kind: str) -> list[dict[str, Any]]:
    """Return the entries of `kind`, oldest first."""
    entries = get_redis().lrange(build_redis_key("dev", "recordings", kind), 0, -1)
    return [json.loads(entry) for entry in cast(list[str], entries)]
