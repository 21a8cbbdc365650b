"""Carries Socket.IO events between processes.

python-socketio's RedisManager waits out two timeouts for every event while Redis hangs, and
resubscribes up to a minute after it returns.
"""

import json
import logging
import time
from collections.abc import Iterator
from typing import Any

from redis import Redis, RedisError
from socketio import PubSubManager

from danji.core.redis import redis_breaker

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1


class RedisEventManager(PubSubManager):  # type: ignore[misc]
    """Implements the two methods that PubSubManager leaves to a backend."""

    def __init__(self, redis: Redis, channel: str) -> None:
        super().__init__(channel)
        self.redis = redis

    def _publish(self, data: dict[str, Any]) -> None:
        redis_breaker.run_command(lambda: self.redis.publish(self.channel, json.dumps(data)))

    def _listen(self) -> Iterator[str]:
        while True:
            try:
                with self.redis.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():  # type: ignore[no-untyped-call]
                        yield message["data"]
            except RedisError:
                logger.warning("cannot receive events from Redis")
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)
