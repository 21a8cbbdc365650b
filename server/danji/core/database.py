import logging
from collections.abc import Callable
from datetime import datetime
from enum import Enum
from typing import Any, ClassVar

import sqlalchemy as sa
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction

logger = logging.getLogger(__name__)


class Base(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: sa.Text,
        datetime: sa.DateTime(timezone=True),
        # Stored as VARCHAR, so that a new member needs no migration.
        Enum: sa.Enum(Enum, native_enum=False, length=40),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def get_sqlalchemy_url(database_url: str) -> sa.URL:
    """Select the psycopg 3 driver for a standard postgresql:// URL."""
    return sa.make_url(database_url).set(drivername="postgresql+psycopg")


def get_transaction_state() -> dict[str, Any]:
    """Return a dictionary that is cleared when the current transaction ends."""
    session = db.session()
    if not session.in_transaction():
        session.begin()
    return session.info


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` if the current transaction commits. It must not use the database."""
    get_transaction_state().setdefault("commit_callbacks", []).append(callback)


@sa.event.listens_for(Session, "after_commit")
def run_commit_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.get("commit_callbacks", []):
        try:
            callback()
        except Exception:
            # The change is stored. Clients catch up by cursor and beat polls for unsent work.
            logger.exception("after-commit callback failed")


@sa.event.listens_for(Session, "after_transaction_end")
def clear_transaction_state(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.clear()
