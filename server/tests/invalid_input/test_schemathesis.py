"""Generated requests. FUZZ_EXAMPLE_COUNT sets their number per operation and mode."""

import os
import re
from contextvars import Context

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))


def insert_known_values(value, known_values, name=""):
    """Replace the strings of known fields, which random data would never get right."""
    if isinstance(value, dict):
        return {key: insert_known_values(item, known_values, key) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_known_values(item, known_values, name.removesuffix("s")) for item in value]
    if isinstance(value, str):
        return known_values.get(re.sub("(?=[A-Z])", "_", name).lower(), value)
    return value


@pytest.mark.parametrize("mode", GenerationMode, ids=lambda mode: mode.value)
def test_responses_conform_to_openapi_file(
    app, operations, owner_client, known_values, disable_commits, mode, subtests
):
    # Schemathesis offers gzip by default, but its WSGI transport does not decompress.
    headers = {"Authorization": f"Bearer {owner_client.token}", "Accept-Encoding": "identity"}

    def call_app(environ, start_response):
        # A new context gives the request its own transaction.
        return Context().run(app, environ, start_response)

    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(st.data())
    def check_operation(operation, data):
        case = data.draw(operation.as_strategy(generation_mode=mode))
        case.path_parameters = insert_known_values(case.path_parameters, known_values)
        case.query = insert_known_values(case.query, known_values)
        case.body = insert_known_values(case.body, known_values)
        response = case.call(app=call_app, headers=headers)
        case.validate_response(response, checks=CHECKS)

    for name, operation in operations.items():
        if mode is GenerationMode.POSITIVE or operation.body or operation.query:
            with subtests.test(name):
                check_operation(operation)
