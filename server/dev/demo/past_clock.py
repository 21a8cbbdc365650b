from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime

from flask import current_app

from danji.core.clock import get_now


@dataclass(frozen=True)
class FixedClock:
    now: datetime

    def get_now(self) -> datetime:
        return self.now


@contextmanager
def use_past_time(now: datetime) -> Iterator[None]:
    """Set this process's clock to `now`, or leave it as it is if `now` lies ahead."""
    clock = current_app.extensions["clock"]
    current_app.extensions["clock"] = FixedClock(min(now, get_now()))
    try:
        yield
    finally:
        current_app.extensions["clock"] = clock
