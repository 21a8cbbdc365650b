"""Gives each request an id, which its log records, its response and its tasks carry."""

import logging
import re
import time
from typing import Any
from uuid import uuid4

from celery import current_task, signals
from flask import Flask, Response, g, has_request_context, request

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")


def register_request_log(app: Flask) -> None:
    """Call it before other hooks are registered, so that it logs the status after the commit."""
    app.before_request(start_request)
    app.after_request(log_request)


def start_request() -> None:
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid4().hex
    g.request_started_at = time.perf_counter()


def log_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    fields = {
        "method": request.method,
        "route": get_route(),
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_started_at) * 1000, 1),
    }
    logger.info("request finished", extra={"fields": fields})
    return response


def get_route() -> str:
    """Return the route's pattern. Paths and queries hold tokens, secrets and search terms."""
    return request.url_rule.rule if request.url_rule else "<unmatched>"


def get_request_id() -> str | None:
    """Return the id of the current request, or of the one that enqueued the current task."""
    request_id: str | None = None
    if has_request_context():
        request_id = g.get("request_id")
    elif current_task:
        request_id = current_task.request.get("request_id")
    return request_id


@signals.before_task_publish.connect
def add_request_id_header(headers: dict[str, Any], **kwargs: Any) -> None:
    headers["request_id"] = get_request_id()
