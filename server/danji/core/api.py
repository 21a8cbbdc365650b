from collections.abc import Callable
from typing import Any

from flask_smorest import Api, Blueprint
from marshmallow import Schema

from danji.core.request_bodies import ArgumentParser
from danji.core.schemas import ErrorSchema, convert_to_camel_case

OPENAPI_CONFIG = {
    "API_TITLE": "Danji",
    "API_VERSION": "0.2.0",
    "OPENAPI_VERSION": "3.1.0",
    "API_SPEC_OPTIONS": {
        "info": {"description": "Writes accept an optional Idempotency-Key header."},
        "components": {"securitySchemes": {"sessionToken": {"type": "http", "scheme": "bearer"}}},
    },
}


class DanjiApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


class ApiBlueprint(Blueprint):  # type: ignore[misc]
    """Documents each view under an operationId derived from its function name."""

    ARGUMENTS_PARSER = ArgumentParser()

    # OpenAPI security requirements of every route in the blueprint.
    security: tuple[dict[str, list[str]], ...] = ()

    def arguments(self, schema: type[Schema], **options: Any) -> Any:
        """Instantiate `schema` once. webargs would copy all its fields for every request."""
        return super().arguments(schema(), **options)

    def add_url_rule(
        self, rule: str, endpoint: str | None, view_func: Callable[..., Any], **options: Any
    ) -> None:
        add_documentation = self.doc(
            operationId=convert_to_camel_case(view_func.__name__), security=list(self.security)
        )
        super().add_url_rule(rule, endpoint, add_documentation(view_func), **options)
