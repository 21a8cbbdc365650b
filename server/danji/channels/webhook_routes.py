"""Routes that the providers call.

They have no rate limit and answer with an empty body: Naver does not redeliver a refused event,
and forwards a response body to the customer.
"""

from uuid import UUID

from flask import Blueprint, Response, request

from danji.channels import events
from danji.channels.adapter import WebhookRequest
from danji.channels.enums import Channel
from danji.channels.registry import get_instagram_adapter
from danji.core.errors import ForbiddenError

# An Instagram batch holds up to 1,000 events.
MAX_WEBHOOK_BYTES = 4 * 1024 * 1024

blueprint = Blueprint("channel_webhooks", __name__, url_prefix="/webhooks")


@blueprint.get("/instagram")
def answer_instagram_handshake() -> Response:
    is_verified = get_instagram_adapter().is_verify_token(request.args.get("hub.verify_token", ""))
    if request.args.get("hub.mode") != "subscribe" or not is_verified:
        raise ForbiddenError("hub.mode must be subscribe and hub.verify_token must match")
    return Response(request.args.get("hub.challenge", ""), mimetype="text/plain")


@blueprint.post("/instagram")
def receive_instagram_webhook() -> Response:
    request.max_content_length = MAX_WEBHOOK_BYTES
    webhook = WebhookRequest(request.get_data(), dict(request.headers))
    events.receive_signed_webhook(Channel.INSTAGRAM, webhook)
    return Response()


@blueprint.post("/<uuid:connection_id>/<secret>")
@blueprint.post("/<uuid:connection_id>/<secret>/<topic>")
def receive_connection_webhook(connection_id: UUID, secret: str, topic: str = "") -> Response:
    webhook = WebhookRequest(request.get_data(), topic=topic)
    events.receive_connection_webhook(connection_id, secret, webhook)
    return Response()
