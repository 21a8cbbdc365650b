"""JSON logs that hold no token, webhook secret, phone number or message text."""

import json
import logging
import traceback
from datetime import UTC, datetime
from typing import Any

from celery import current_task, signals
from flask import has_request_context, request

from danji.core.request_log import get_request_id, get_route

logger = logging.getLogger(__name__)


class JsonFormatter(logging.Formatter):
    """Writes one object per line. A record's `fields` attribute adds keys to it."""

    def format(self, record: logging.LogRecord) -> str:
        message = record.getMessage()
        if has_request_context() and request.path != "/":
            # Flask names the path of a failed request, and some paths are credentials.
            message = message.replace(request.path, get_route())
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": message,
            "requestId": get_request_id(),
            "task": current_task.name if current_task else None,
            "exception": describe_exception(record.exc_info[1]) if record.exc_info else None,
            **getattr(record, "fields", {}),
        }
        return json.dumps({key: value for key, value in entry.items() if value is not None})


def describe_exception(error: BaseException | None) -> dict[str, Any] | None:
    """Describe `error` without its message, which can quote a row, a payload or a URL."""
    if error is None:
        return None
    frames = traceback.extract_tb(error.__traceback__)
    description = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }
    cause = error.__cause__
    return description | {"cause": describe_exception(cause)} if cause else description


def configure_logging(level: str) -> None:
    """Send Danji's records of `level` and the libraries' warnings to standard error."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    # Below WARNING, httpx logs URLs with secrets and Flask-Limiter logs phone numbers.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("danji").setLevel(level)
    # Celery's own failure record quotes the exception's message.
    logging.getLogger("celery.app.trace").setLevel(logging.CRITICAL)
    signals.task_failure.connect(log_task_failure)
    signals.setup_logging.connect(keep_logging_configuration)


def log_task_failure(exception: BaseException, **kwargs: Any) -> None:
    logger.error("task failed", exc_info=exception)


def keep_logging_configuration(**kwargs: Any) -> None:
    """Celery replaces the root logger's handlers unless setup_logging has a receiver."""
