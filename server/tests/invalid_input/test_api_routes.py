"""Sends each invalid value to each field and parameter of openapi.json."""

from urllib.parse import urlencode

import pytest

from tests.invalid_input.examples import DATE_RANGE, build_example_bodies
from tests.invalid_input.mutations import (
    EXTREME_DATES,
    EXTREME_TIMESTAMPS,
    INVALID_TEXTS,
    list_invalid_bodies,
)

pytestmark = pytest.mark.usefixtures("disable_commits")

QUERY_VALUES = [*INVALID_TEXTS, *EXTREME_DATES, *EXTREME_TIMESTAMPS, 2**31, 2**63, -1, "²", "%\\"]


@pytest.fixture
def send_request(owner_client, known_values):
    def _send_request(operation, **options):
        path = operation.path.format(**known_values)
        return owner_client.open(path, method=operation.method.upper(), **options)

    return _send_request


def has_json_body(operation):
    return any(body.media_type == "application/json" for body in operation.body)


def test_example_bodies_pass_validation(operations, known_values, send_request):
    bodies = build_example_bodies(known_values)
    responses = {
        name: send_request(operation, json=bodies[name])
        for name, operation in operations.items()
        if has_json_body(operation)
    }

    error_codes = {
        name: response.json["code"]
        for name, response in responses.items()
        if response.status_code >= 400
    }
    assert error_codes == {"createShop": "shop_exists"}


def test_invalid_body_causes_no_server_error(operations, known_values, send_request, subtests):
    for name, valid_body in build_example_bodies(known_values).items():
        with subtests.test(name):
            for body in list_invalid_bodies(valid_body):
                response = send_request(operations[name], data=body, mimetype="application/json")
                assert response.status_code < 500, body[:1000]
                if response.status_code < 400:
                    operations[name].validate_response(response)


def test_invalid_query_causes_no_server_error(operations, send_request, subtests):
    for name, operation in operations.items():
        for parameter in operation.query:
            with subtests.test(name, parameter=parameter.name):
                for value in QUERY_VALUES:
                    query = urlencode(DATE_RANGE | {parameter.name: value}, errors="surrogatepass")
                    assert send_request(operation, query_string=query).status_code < 500, query


def test_extreme_date_range_causes_no_server_error(operations, send_request, subtests):
    for name, operation in operations.items():
        if "from" in operation.query:
            with subtests.test(name):
                for date in EXTREME_DATES:
                    response = send_request(operation, query_string={"from": date, "to": date})
                    assert response.status_code < 500, date
