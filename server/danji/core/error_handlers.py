"""Converts every failure to the one error body: {code, message, fieldErrors?}."""

import json
import logging
import re
from collections.abc import Iterator, Sequence
from dataclasses import asdict
from typing import Any

from flask import Flask, Response
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, InternalServerError

from danji.core.errors import ApiError, FieldError, InvalidFieldsError

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)
CODED_MESSAGE = re.compile(r"(?P<code>[a-z_]+): (?P<message>.+)", re.DOTALL)
REQUIRED_MESSAGES = {"Missing data for required field.", "Field may not be null."}
CODES_BY_STATUS = {
    404: "not_found",
    405: "method_not_allowed",
    413: "too_large",
    429: "rate_limited",
    500: "server_error",
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    for error_type in (*DATABASE_OUTAGE_ERRORS, BrokerError):
        app.register_error_handler(error_type, handle_outage)


def handle_api_error(error: ApiError) -> Response:
    return build_error_response(error.status_code, error.code, error.message, error.field_errors)


def handle_http_error(error: HTTPException) -> Response:
    # Flask wraps what an after_request function raises, and the commit runs in one.
    if isinstance(error, InternalServerError) and isinstance(
        error.original_exception, DATABASE_OUTAGE_ERRORS
    ):
        return handle_outage(error.original_exception)
    status_code = error.code or 500
    if status_code == 422:
        # webargs groups marshmallow's messages by location ("json", "query", "files").
        locations = getattr(error, "data", {}).get("messages", {})
        field_errors = [
            field_error
            for messages in locations.values()
            for field_error in flatten_messages(messages)
        ]
        return handle_api_error(InvalidFieldsError(*field_errors))
    code = CODES_BY_STATUS.get(status_code, "bad_request")
    return build_error_response(status_code, code, error.description or error.name)


def handle_outage(error: Exception) -> Response:
    logger.error("PostgreSQL or Redis is unavailable", exc_info=error)
    return build_error_response(503, "unavailable", "the service is temporarily unavailable")


def build_error_response(
    status_code: int, code: str, message: str, field_errors: Sequence[FieldError] = ()
) -> Response:
    body: dict[str, object] = {"code": code, "message": message}
    if field_errors:
        body["fieldErrors"] = [asdict(field_error) for field_error in field_errors]
    # An error can quote a lone surrogate from the request, which orjson refuses to encode.
    return Response(json.dumps(body), status_code, mimetype="application/json")


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[FieldError]:
    """Flatten marshmallow's nested messages. A message "some_code: text" supplies its code."""
    if isinstance(messages, dict):
        for key, nested in messages.items():
            yield from flatten_messages(nested, path if key == "_schema" else (*path, str(key)))
    elif isinstance(messages, list):
        for nested in messages:
            yield from flatten_messages(nested, path)
    elif match := CODED_MESSAGE.fullmatch(messages):
        yield FieldError(".".join(path), match["code"], match["message"])
    else:
        code = "required" if messages in REQUIRED_MESSAGES else "invalid"
        yield FieldError(".".join(path), code, messages)
