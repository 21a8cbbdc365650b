import base64
import hashlib
import hmac

from danji.channels.adapter import WebhookRequest
from danji.channels.providers.instagram import InstagramAdapter
from danji.channels.providers.settings import InstagramSettings
from tests.channels.mocks.provider import (
    CUSTOMER_ID,
    ProviderMock,
    build_json_response,
    encode_json,
)

APP_ID = "1000000000000001"
APP_SECRET = "example-app-secret"
VERIFY_TOKEN = "example-verify-token"
ACCESS_TOKEN = "example-access-token"
ACCOUNT_ID = "17840000000000001"
REDIRECT_URI = "https://danji.example/channels/instagram/callback"
TIMESTAMP = 1_799_000_000_100


def encode_message_id(marker, number):
    text = f"{marker}:1:IGMessageID:{ACCOUNT_ID}:340282366841710301244259:{number}"
    escapes = {"Z": "ZA", "/": "ZB", "+": "ZC", "=": "ZD"}
    return base64.b64encode(text.encode()).decode().translate(str.maketrans(escapes))


def build_item(message, timestamp=TIMESTAMP, customer_id=CUSTOMER_ID):
    sender, recipient = customer_id, ACCOUNT_ID
    if message.get("is_echo"):
        sender, recipient = recipient, sender
    return {
        "sender": {"id": sender},
        "recipient": {"id": recipient},
        "timestamp": timestamp,
        "message": message,
    }


def sign_body(body, secret=APP_SECRET):
    digest = hmac.new(secret.encode(), body, hashlib.sha256).hexdigest()
    return WebhookRequest(body, {"X-Hub-Signature-256": f"sha256={digest}"})


def build_batch(*entries):
    return sign_body(encode_json({"object": "instagram", "entry": entries}))


def build_webhook(*items):
    return build_batch({"id": ACCOUNT_ID, "messaging": items})


def build_error_response(code, subcode=None):
    error = {"message": "Example error", "type": "OAuthException", "code": code}
    return build_json_response({"error": error | {"error_subcode": subcode}}, 400)


class InstagramMock(ProviderMock):
    name = "instagram"
    valid_credential = "example-oauth-code"

    def __init__(self, httpserver):
        super().__init__(httpserver)
        self.granted_accounts = [{"id": ACCOUNT_ID, "username": "butter.moon"}]
        self.profiles = {CUSTOMER_ID: {"name": None, "username": "mina.bakes"}}
        self.subscribed_account_ids = set()
        self.echo_webhooks = []
        # Called with the echo before the send response is returned.
        self.on_echo = lambda webhook: None

    def create_adapter(self, **settings):
        defaults = {
            "app_id": APP_ID,
            "app_secret": APP_SECRET,
            "config_id": "2000000000000001",
            "verify_token": VERIFY_TOKEN,
            "authorization_url": f"{self.url}/dialog/oauth",
            "graph_url": self.url,
        }
        return InstagramAdapter(InstagramSettings(**defaults | settings), REDIRECT_URI)

    def build_text_webhook(self, text, number=1):
        return build_webhook(build_item({"mid": f"mid-{number}", "text": text}))

    def build_image_webhook(self, url):
        attachment = {"type": "image", "payload": {"url": url}}
        return build_webhook(build_item({"mid": "mid-image", "attachments": [attachment]}))

    def build_unknown_webhook(self):
        return build_webhook({"sender": {"id": CUSTOMER_ID}, "read": {"mid": "mid-1"}})

    def build_raw_webhook(self, body):
        return sign_body(body)

    def queue_error(self, code, subcode=None):
        self.queued_responses.append(build_error_response(code, subcode))

    def handle_request(self, request, path):
        if path == "oauth/access_token":
            return self._exchange_code(request.args.to_dict())
        if self.is_credential_revoked or request.authorization.token != ACCESS_TOKEN:
            return build_error_response(190, 463)
        if path == "me/assigned_instagram_accounts":
            return build_json_response({"data": self.granted_accounts})
        if path.endswith("/subscribed_apps"):
            return self._change_subscription(request.method, path.partition("/")[0])
        if path == f"{ACCOUNT_ID}/messages":
            return self._send_message(request.json)
        if path in self.profiles:
            return build_json_response(self.profiles[path])
        return build_error_response(9010)

    def _exchange_code(self, query):
        expected_query = {
            "client_id": APP_ID,
            "client_secret": APP_SECRET,
            "redirect_uri": REDIRECT_URI,
            "code": self.valid_credential,
        }
        if query != expected_query:
            return build_error_response(100)
        self.is_credential_revoked = False
        return build_json_response({"access_token": ACCESS_TOKEN})

    def _change_subscription(self, method, account_id):
        if method == "POST":
            self.subscribed_account_ids.add(account_id)
        else:
            self.subscribed_account_ids.discard(account_id)
        return build_json_response({"success": True})

    def _send_message(self, body):
        recipient_id, message = body["recipient"]["id"], body["message"]
        if recipient_id != CUSTOMER_ID:
            return build_error_response(100, 2534014)
        if len(message.get("text", "").encode()) > 1000:
            return build_error_response(100)
        content = message.get("text") or message["attachment"]["payload"]["url"]
        self.delivered_messages.append((recipient_id, content))
        number = len(self.delivered_messages)
        echo = {"mid": encode_message_id("ig_dm_item", number), "is_echo": True}
        echo |= {"text": content} if "text" in message else {"attachments": [message["attachment"]]}
        self.echo_webhooks.append(build_webhook(build_item(echo)))
        self.on_echo(self.echo_webhooks[-1])
        message_id = encode_message_id("new_ig_dm_item", number)
        return build_json_response({"recipient_id": recipient_id, "message_id": message_id})
