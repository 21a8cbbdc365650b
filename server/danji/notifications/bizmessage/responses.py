"""Translation of BizMessage response bodies into the provider interface's terms."""

from http import HTTPStatus
from typing import Any

import httpx

from danji.notifications.enums import ReviewStatus
from danji.notifications.provider import DeliveryResult, Outcome, TemplateReview

OUTCOME_BY_RESPONSE_CODE = {
    "100": Outcome.ACCEPTED,
    "200": Outcome.DELIVERED,
    "400": Outcome.UNAVAILABLE,  # Authentication
    "402": Outcome.UNAVAILABLE,  # Account not activated
    "410": Outcome.UNDELIVERABLE,  # Validation
    "420": Outcome.UNDELIVERABLE,  # File
    "4611": Outcome.UNDELIVERABLE,  # Missing parameter
}

OUTCOME_BY_DETAIL_CODE = {
    "ERR11000": Outcome.OPTED_OUT,
    "ERR50025": Outcome.INVALID_NUMBER,
    "ERR41001": Outcome.UNDELIVERABLE,  # Template not registered
    "ERR42009": Outcome.UNDELIVERABLE,  # Template check failed
    "3008": Outcome.INVALID_NUMBER,
    "3005": Outcome.UNKNOWN,  # Sent without a receipt; can still arrive within 3 days
}

REVIEW_STATUS_BY_CODE = {
    "O": ReviewStatus.APPROVED,
    "APR": ReviewStatus.APPROVED,
    "R": ReviewStatus.REJECTED,
    "REJ": ReviewStatus.REJECTED,
}


def parse_body(response: httpx.Response) -> dict[str, Any]:
    """Return the JSON object, or an empty one for any other body, such as a proxy's HTML."""
    try:
        body = response.json()
    except ValueError:
        return {}
    return body if isinstance(body, dict) else {}


def normalize_code(code: object) -> str:
    return str(code or "").removeprefix("API_").removeprefix("KKO_")


def is_authentication_failure(response: httpx.Response) -> bool:
    code = normalize_code(parse_body(response).get("code"))
    return response.status_code == HTTPStatus.UNAUTHORIZED or code == "400"


def parse_send_response(attempt_id: str, response: httpx.Response) -> DeliveryResult:
    body = parse_body(response)
    code = normalize_code(body.get("code"))
    detail_code = normalize_code((body.get("result") or {}).get("detail_code"))
    # An HTTP 4xx proves that the request was refused. A 5xx does not.
    default_outcome = Outcome.UNAVAILABLE if response.is_client_error else Outcome.UNKNOWN
    outcome = OUTCOME_BY_DETAIL_CODE.get(detail_code) or OUTCOME_BY_RESPONSE_CODE.get(
        code, default_outcome
    )
    return DeliveryResult(
        attempt_id, outcome, detail_code or code or f"HTTP {response.status_code}"
    )


def parse_result_row(row: dict[str, Any]) -> DeliveryResult:
    status_code = normalize_code(row.get("status_code"))
    detail_code = normalize_code(row.get("kko_status_code") or row.get("sms_status_code"))
    if status_code == "200":
        outcome = Outcome.DELIVERED
    elif status_code in ("", "100"):
        outcome = Outcome.UNKNOWN
    else:
        outcome = OUTCOME_BY_DETAIL_CODE.get(detail_code, Outcome.UNDELIVERABLE)
    return DeliveryResult(str(row.get("cid")), outcome, detail_code or status_code)


def parse_template_review(template: dict[str, Any]) -> TemplateReview:
    status_code = template.get("inspectionStatus") or template.get("kepStatus") or ""
    comments = template.get("templateComments") or template.get("comments") or [{}]
    return TemplateReview(
        status=REVIEW_STATUS_BY_CODE.get(status_code, ReviewStatus.IN_REVIEW),
        comment=comments[-1].get("commentContent") or comments[-1].get("content"),
    )
