"""Entries of Celery beat's schedule."""

from datetime import timedelta
from typing import Any

from celery import Task

# The next poll replaces a task that has waited this long, so an outage builds no backlog.
POLL_EXPIRY_SECONDS = 60


def build_poll_schedule(*polls: tuple["Task[[], None]", timedelta]) -> dict[str, Any]:
    return {
        task.name: {
            "task": task.name,
            "schedule": interval,
            "options": {"expires": max(POLL_EXPIRY_SECONDS, interval.total_seconds())},
        }
        for task, interval in polls
    }
