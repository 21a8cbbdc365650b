"""Refuses the request bodies that Werkzeug would truncate or Python's JSON parser fails on."""

from typing import Any

from flask import Request
from flask.json.provider import DefaultJSONProvider
from marshmallow import Schema, missing
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import RequestEntityTooLarge

MAX_JSON_DEPTH = 32


class SizeLimitedRequest(Request):
    def get_data(self, *args: Any, **kwargs: Any) -> Any:
        data = super().get_data(*args, **kwargs)
        # Werkzeug stops reading a chunked body at the limit without raising an error.
        if self.content_length is None and len(data) == self.max_content_length:
            raise RequestEntityTooLarge
        return data


class DepthLimitedJsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            value = super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON is nested beyond the recursion limit") from error
        check_depth(value)
        return value


def check_depth(value: Any, depth: int = 0) -> None:
    if depth > MAX_JSON_DEPTH:
        raise ValueError(f"JSON is nested deeper than {MAX_JSON_DEPTH} levels")
    if isinstance(value, dict | list):
        for child in value.values() if isinstance(value, dict) else value:
            check_depth(child, depth + 1)


class ArgumentParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        """Parse with the application's JSON provider, which makes every failure a 400."""
        return req.get_json() if req.is_json and req.get_data() else missing
