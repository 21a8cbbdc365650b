from collections.abc import Mapping
from typing import Any, ParamSpec

from celery import Celery, Task
from flask import Flask

from danji.core.database import db, run_after_commit
from danji.core.redis import TIMEOUT_OPTIONS, redis_breaker
from danji.core.settings import Settings

P = ParamSpec("P")


def create_celery(app: Flask, settings: Settings, beat_schedule: Mapping[str, Any]) -> Celery:
    class TransactionalTask(Task):  # type: ignore[type-arg]
        """Runs in an application context and commits when the task returns."""

        def __call__(self, *args: Any, **kwargs: Any) -> None:
            with app.app_context():
                self.run(*args, **kwargs)
                db.session.commit()

    celery: Celery = Celery(app.name, task_cls=TransactionalTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            **TIMEOUT_OPTIONS,
            # Publishing happens inside a request, which must not wait for Redis to return.
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        worker_consumer="danji.core.task_consumer:ReconnectingConsumer",
        worker_prefetch_multiplier=1,
        beat_schedule=beat_schedule,
    )
    celery.set_default()
    return celery


def enqueue_after_commit(task: "Task[P, None]", *args: P.args, **kwargs: P.kwargs) -> None:
    """Enqueue `task` once the transaction commits. A Redis outage drops it, so poll as well."""
    run_after_commit(lambda: redis_breaker.run_command(lambda: task.delay(*args, **kwargs)))
