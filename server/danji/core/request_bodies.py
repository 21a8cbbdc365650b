"""Refuses the request bodies that Werkzeug would truncate or Python's JSON parser fails on."""

from typing import Any

from flask import Request
from marshmallow import Schema, missing
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import RequestEntityTooLarge


class SizeLimitedRequest(Request):
    def get_data(self, *args: Any, **kwargs: Any) -> Any:
        data = super().get_data(*args, **kwargs)
        # Werkzeug stops reading a chunked body at the limit without raising an error.
        if self.content_length is None and len(data) == self.max_content_length:
            raise RequestEntityTooLarge
        return data


class ArgumentParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        """Parse with the application's JSON provider, which makes every failure a 400."""
        return req.get_json() if req.is_json and req.get_data() else missing
