import logging
import os
from typing import Any

import httpx

from danji.notifications.bizmessage import responses
from danji.notifications.bizmessage.auth import TokenAuth
from danji.notifications.bizmessage.settings import BizMessageSettings
from danji.notifications.placeholders import PLACEHOLDER_PATTERN
from danji.notifications.provider import (
    DeliveryResult,
    OutboundMessage,
    Outcome,
    ProviderError,
    ResultBatch,
    TemplateReview,
)
from danji.notifications.sms import MAX_SMS_BYTES, count_sms_bytes

logger = logging.getLogger(__name__)

LMS_TITLE = "주문 안내"

# Raised before any byte of the send request is written. ProviderError comes from TokenAuth.
NOT_SENT_ERRORS = (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout, ProviderError)


class BizMessageProvider:
    def __init__(self, settings: BizMessageSettings) -> None:
        self._settings = settings
        self._client = httpx.Client(base_url=settings.base_url, timeout=settings.timeout_seconds)
        self._message_auth = TokenAuth(settings, self._client, "/v2/oauth/token")
        self._management_auth = TokenAuth(settings, self._client, "/mng/v1/oauth/token")

    def send_message(self, message: OutboundMessage) -> DeliveryResult:
        path = self._settings.alimtalk_path if message.template_code else self._settings.sms_path
        try:
            response = self._client.post(
                path.format(cid=message.attempt_id),
                json=self._build_send_body(message),
                auth=self._message_auth,
            )
        except (httpx.HTTPError, ProviderError) as error:
            logger.warning("send failed: attempt_id=%s, error=%r", message.attempt_id, error)
            outcome = Outcome.UNAVAILABLE if isinstance(error, NOT_SENT_ERRORS) else Outcome.UNKNOWN
            return DeliveryResult(message.attempt_id, outcome)
        return responses.parse_send_response(message.attempt_id, response)

    def fetch_results(self) -> ResultBatch | None:
        body = self._request("GET", "/v2/info/message/results", self._message_auth)
        if not body.get("results"):
            return None
        results = [responses.parse_result_row(row) for row in body["results"]]
        return ResultBatch(str(body["report_group_no"]), results)

    def acknowledge_results(self, batch_id: str) -> None:
        path = f"/v2/info/message/results/complete/{batch_id}"
        require_success(path, self._request("PUT", path, self._message_auth))

    def register_template(self, code: str, name: str, body: str) -> None:
        path = "/mng/v1/template/create"
        template = {
            "senderKey": self._settings.sender_key,
            "templateCode": code,
            "templateName": name,
            "templateContent": PLACEHOLDER_PATTERN.sub(r"#{\1}", body),
            "templateMessageType": "BA",
            "templateEmphasizeType": "NONE",
            "categoryCode": self._settings.template_category_code,
            "securityFlag": False,
        }
        require_success(path, self._request("POST", path, self._management_auth, template))

    def fetch_template_review(self, code: str) -> TemplateReview | None:
        path = self._settings.template_status_path.format(
            sender_key=self._settings.sender_key, template_code=code
        )
        template = self._request("GET", path, self._management_auth).get("data")
        return responses.parse_template_review(template) if template else None

    def _build_send_body(self, message: OutboundMessage) -> dict[str, Any]:
        common_fields = {
            "cid": message.attempt_id,
            "sender_no": self._settings.sender_number,
            "phone_number": "0" + message.phone.removeprefix("+82"),
            "message": message.text,
        }
        if message.template_code:
            return common_fields | {
                "message_type": "AT",
                "sender_key": self._settings.sender_key,
                "template_code": message.template_code,
                # The fallback is a separate attempt, so that its result is unambiguous.
                "fall_back_yn": False,
            }
        if count_sms_bytes(message.text) <= MAX_SMS_BYTES:
            return common_fields | {"message_type": "SM"}
        return common_fields | {"message_type": "LM", "title": LMS_TITLE}

    def _request(
        self, method: str, path: str, auth: TokenAuth, json: dict[str, Any] | None = None
    ) -> dict[str, Any]:
        try:
            response = self._client.request(method, path, auth=auth, json=json)
        except httpx.HTTPError as error:
            raise ProviderError(f"{method} {path} failed: {error!r}") from error
        if response.is_server_error or responses.is_authentication_failure(response):
            raise ProviderError(f"{method} {path} failed: status={response.status_code}")
        return responses.parse_body(response)


def create_bizmessage_provider() -> BizMessageProvider | None:
    """Return the adapter if BIZMESSAGE_BASE_URL is set, which makes its other settings required."""
    if not os.environ.get("BIZMESSAGE_BASE_URL"):
        return None
    return BizMessageProvider(BizMessageSettings())


def require_success(path: str, body: dict[str, Any]) -> None:
    if responses.normalize_code(body.get("code")) != "200":
        raise ProviderError(
            f"{path} refused: code={body.get('code')}, message={body.get('message')}"
        )
