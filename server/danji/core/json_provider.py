from typing import Any

import orjson
from flask import Response
from flask.json.provider import DefaultJSONProvider

MAX_JSON_DEPTH = 32


class JsonProvider(DefaultJSONProvider):
    """Limits the depth of request bodies, and encodes responses with orjson."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            value = super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON is nested beyond the recursion limit") from error
        check_depth(value)
        return value

    def response(self, body: Any) -> Response:
        return Response(orjson.dumps(body), mimetype=self.mimetype)


def check_depth(value: Any, depth: int = 0) -> None:
    if depth > MAX_JSON_DEPTH:
        raise ValueError(f"JSON is nested deeper than {MAX_JSON_DEPTH} levels")
    if isinstance(value, dict | list):
        for child in value.values() if isinstance(value, dict) else value:
            check_depth(child, depth + 1)
