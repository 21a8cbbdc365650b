"""The base of the loopback servers that stand in for the providers."""

import json
import re
import time

from werkzeug import Response

# The adapters' timeout in tests of a lost response, which a stalled mock exceeds.
SHORT_TIMEOUT_SECONDS = 0.2
CUSTOMER_ID = "5550000000000002"


def build_json_response(body, status=200):
    return Response(json.dumps(body), status, content_type="application/json")


def encode_json(body):
    return json.dumps(body).encode()


class ProviderMock:
    """Serves `/<name>/…` and records each delivered message as (recipient, text or image URL)."""

    name: str

    def __init__(self, httpserver):
        self.origin = httpserver.url_for("").rstrip("/")
        self.url = f"{self.origin}/{self.name}"
        self.delivered_messages = []
        self.is_credential_revoked = False
        # Returned in place of the next requests' own responses, first to last.
        self.queued_responses = []
        self.should_stall_next_response = False
        pattern = re.compile(f"/{self.name}/.*")
        httpserver.expect_request(pattern).respond_with_handler(self._respond)

    def handle_request(self, request, path):
        raise NotImplementedError

    def revoke_credential(self):
        self.is_credential_revoked = True

    def queue_gateway_error(self):
        self.queued_responses.append(Response("<h1>Bad Gateway</h1>", 502))

    def _respond(self, request):
        if self.queued_responses:
            return self.queued_responses.pop(0)
        response = self.handle_request(request, request.path.removeprefix(f"/{self.name}/"))
        if self.should_stall_next_response:
            self.should_stall_next_response = False
            time.sleep(SHORT_TIMEOUT_SECONDS * 2)
        return response
