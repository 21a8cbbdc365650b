from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import func, select

from danji.core.database import db


@contextmanager
def try_advisory_lock(name: str) -> Iterator[bool]:
    """Yield whether the lock was free. It outlasts the session's commits, but not the process."""
    with db.engine.begin() as connection:
        key = func.hashtextextended(name, 0)
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(key))))
