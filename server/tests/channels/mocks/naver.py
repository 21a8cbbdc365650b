from danji.channels.adapter import WebhookRequest
from danji.channels.providers.naver import NaverAdapter
from danji.channels.providers.settings import NaverSettings
from tests.channels.mocks.provider import (
    CUSTOMER_ID,
    ProviderMock,
    build_json_response,
    encode_json,
)

MAX_CONSECUTIVE_WEBHOOK_ERRORS = 3


def build_webhook(event, **fields):
    return WebhookRequest(encode_json({"event": event, "user": CUSTOMER_ID} | fields))


def build_result(code, message=None):
    """Naver reports failures with HTTP 200 too."""
    body = {"success": code == "00", "resultCode": code}
    return build_json_response(body | ({"resultMessage": message} if message else {}))


class NaverMock(ProviderMock):
    name = "naver"
    valid_credential = "ct_example-send-key"

    def __init__(self, httpserver):
        super().__init__(httpserver)
        self.is_consent_pending = False
        self.push_notification_count = 0
        self.consecutive_webhook_error_count = 0

    @property
    def is_delivery_suspended(self):
        return self.consecutive_webhook_error_count >= MAX_CONSECUTIVE_WEBHOOK_ERRORS

    def create_adapter(self, **settings):
        defaults = {"send_url": f"{self.url}/chatbot/v1/event", "media_origins": [self.origin]}
        return NaverAdapter(NaverSettings(**defaults | settings))

    def build_text_webhook(self, text, number=1):
        return build_webhook("send", messageId=number, textContent={"text": text})

    def build_image_webhook(self, url):
        return build_webhook("send", messageId=1, imageContent={"imageUrl": url})

    def build_unknown_webhook(self):
        return build_webhook("friend", options={"set": "on"})

    def build_raw_webhook(self, body):
        return WebhookRequest(body)

    def deliver_webhook(self, post_webhook, webhook):
        """Post once, without redelivery, unless repeated errors have suspended delivery."""
        if self.is_delivery_suspended:
            return
        is_success = post_webhook(webhook).status_code == 200
        error_count = 0 if is_success else self.consecutive_webhook_error_count + 1
        self.consecutive_webhook_error_count = error_count

    def handle_request(self, request, path):
        if self.is_credential_revoked or request.headers["Authorization"] != self.valid_credential:
            return build_result("01", "Authorization 정보가 잘못되었습니다")
        event = request.json
        if "user" not in event:
            return build_result("02")
        if event["user"] != CUSTOMER_ID:
            return build_result("99")
        if self.is_consent_pending:
            return build_result("01", "현재 이 사용자에게 메시지를 보낼 수 없음")
        content = event.get("textContent", {}).get("text") or event["imageContent"]["imageUrl"]
        self.delivered_messages.append((event["user"], content))
        self.push_notification_count += event.get("options", {}).get("notification", False)
        return build_result("00")
