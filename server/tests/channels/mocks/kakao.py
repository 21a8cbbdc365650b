from danji.channels.adapter import WebhookRequest
from danji.channels.providers.kakao import KakaoAdapter
from danji.channels.providers.settings import KakaoSettings
from tests.channels.mocks.provider import (
    CUSTOMER_ID,
    ProviderMock,
    build_json_response,
    encode_json,
)

SENDER_KEY = "0000000000000000000000000000000000000001"
DEALER_HEADERS = {"X-Dealer-Key": "example-dealer-key"}
SERIAL_NUMBER = 3_000_000_000_000_000_123


def build_webhook(topic, **fields):
    session = {"user_key": CUSTOMER_ID, "sender_key": SENDER_KEY, "session_id": "900001"}
    return WebhookRequest(encode_json(session | fields), topic=topic)


def build_message_webhook(**fields):
    defaults = {"time": 1_799_000_000_100, "serial_number": SERIAL_NUMBER, "type": "text"}
    return build_webhook("message", **defaults | fields)


def build_result(code, **fields):
    return build_json_response({"code": code} | fields)


class KakaoMock(ProviderMock):
    name = "kakao"
    valid_credential = SENDER_KEY

    def __init__(self, httpserver):
        super().__init__(httpserver)
        self.is_session_open = True
        self.serial_numbers = set()
        self.uploaded_images = {}

    def create_adapter(self, **settings):
        defaults = {
            "send_url": f"{self.url}/chat/send/plain",
            "upload_url": f"{self.url}/image/upload",
            "headers": DEALER_HEADERS,
            "media_origins": [self.origin],
        }
        return KakaoAdapter(KakaoSettings(**defaults | settings))

    def build_text_webhook(self, text, number=1):
        return build_message_webhook(contents=[text], serial_number=SERIAL_NUMBER + number)

    def build_image_webhook(self, url):
        return build_message_webhook(type="photo", contents=[{"url": url, "comment": ""}])

    def build_unknown_webhook(self):
        return build_webhook("reference", reference={"extra": "menu"})

    def build_raw_webhook(self, body):
        return WebhookRequest(body, topic="message")

    def handle_request(self, request, path):
        if request.headers.get("X-Dealer-Key") != DEALER_HEADERS["X-Dealer-Key"]:
            return build_result(-500)
        body = request.form if path == "image/upload" else request.json
        if self.is_credential_revoked or body["sender_key"] != SENDER_KEY:
            return build_result(-501)
        if path == "image/upload":
            url = f"{self.url}/uploads/{len(self.uploaded_images)}.jpg"
            self.uploaded_images[url] = request.files["image"].read()
            return build_result("0000", image=url)
        return self._send_message(body)

    def _send_message(self, body):
        if body.get("user_key") != CUSTOMER_ID:
            return build_result(-503)
        if len(body["serial_number"]) > 30:
            return build_result(-509)
        if body["serial_number"] in self.serial_numbers:
            return build_result(-504)
        if not self.is_session_open:
            return build_result(-502)
        is_image = body["chat_bubble_type"] == "IMAGE"
        content = body["attachment"]["image"]["img_url"] if is_image else body["message"]
        if is_image and content not in self.uploaded_images:
            return build_result(-505)
        self.serial_numbers.add(body["serial_number"])
        self.delivered_messages.append((body["user_key"], content))
        return build_result("0")
