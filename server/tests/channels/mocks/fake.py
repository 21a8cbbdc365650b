from danji.channels.adapter import InboundEvent, WebhookRequest
from danji.channels.enums import EventKind, SendOutcome
from dev.channels.fake_adapter import EVENT_LIST
from tests.channels.mocks.provider import CUSTOMER_ID


class FakeProviderDriver:
    """Gives the fake adapter the controls that the contract tests use on the loopback mocks."""

    valid_credential = "example-key"

    def __init__(self, adapter):
        self._adapter = adapter
        self._account_id = adapter.connect(self.valid_credential, None).external_id

    @property
    def delivered_messages(self):
        messages = self._adapter.list_sent_messages(self._account_id)
        return [(message.thread_id, message.text or message.image_url) for message in messages]

    def create_adapter(self):
        return self._adapter

    def revoke_credential(self):
        self._adapter.set_send_outcome(self._account_id, SendOutcome.CREDENTIALS_EXPIRED)

    def queue_gateway_error(self):
        self._adapter.set_send_outcome(self._account_id, SendOutcome.UNKNOWN)

    def build_text_webhook(self, text, number=1):
        return self._build_webhook(external_message_id=f"mid-{number}", text=text)

    def build_image_webhook(self, url):
        return self._build_webhook(image_urls=(url,))

    def build_unknown_webhook(self):
        return WebhookRequest(b"[]")

    def build_raw_webhook(self, body):
        return WebhookRequest(body)

    def _build_webhook(self, **fields):
        event = InboundEvent(EventKind.MESSAGE, CUSTOMER_ID, self._account_id, **fields)
        return WebhookRequest(EVENT_LIST.dump_json([event]))
