"""Control page routes. A form names a connection by the fields `slug` and `channel`."""

import secrets
from dataclasses import asdict
from typing import Any

from flask import Blueprint, abort, jsonify, render_template, request
from sqlalchemy import select
from werkzeug import Response

from danji.channels import service
from danji.channels.adapter import InboundEvent
from danji.channels.enums import Channel, ConnectionStatus, EventKind, SendOutcome
from danji.channels.events import store_events
from danji.channels.models import ChannelConnection
from danji.channels.oauth import CALLBACK_PATH
from danji.core.database import db
from danji.shops.models import Shop
from danji.shops.service import find_shop_by_slug
from dev.channels.fake_adapter import FAKE_CHANNELS
from dev.redirects import redirect_to_control_page

MAX_IMAGE_BYTES = 20 * 1024 * 1024
FAKE_SESSION_ID = "fake-session"

blueprint = Blueprint("channels", __name__, url_prefix="/channels")


def connect_fake_channel(shop: Shop, channel: Channel) -> ChannelConnection:
    return service.connect_channel(shop.id, channel, shop.slug)


@blueprint.post("/connect")
def connect_channel() -> Response:
    connect_fake_channel(get_requested_shop(), Channel(request.values["channel"]))
    return redirect_to_control_page()


@blueprint.post("/inject")
def inject_event() -> Response:
    """Queue an event from the customer `name`. Every other field is optional."""
    request.max_content_length = MAX_IMAGE_BYTES
    connection = get_requested_connection()
    adapter = FAKE_CHANNELS[connection.channel]
    name = request.form["name"]
    thread_id = request.form.get("threadId", name)
    adapter.set_customer_name(thread_id, name)
    image = request.files.get("image")
    event = InboundEvent(
        kind=EventKind(request.form.get("kind", EventKind.MESSAGE)),
        thread_id=thread_id,
        external_message_id=request.form.get("messageId") or secrets.token_hex(8),
        text=request.form.get("text", "").replace("\r\n", "\n"),
        image_urls=(adapter.add_media(image.read()),) if image else (),
        has_unsupported_content="unsupported" in request.form,
        session_id=FAKE_SESSION_ID if connection.channel is Channel.KAKAO else None,
    )
    store_events(connection, [event])
    return redirect_to_control_page()


@blueprint.post("/expire")
def expire_token() -> Response:
    connection = get_requested_connection()
    FAKE_CHANNELS[connection.channel].set_send_outcome(
        connection.external_account_id, SendOutcome.CREDENTIALS_EXPIRED
    )
    service.expire_connection(connection)
    return redirect_to_control_page()


@blueprint.post("/send-outcome")
def set_send_outcome() -> Response:
    connection = get_requested_connection()
    outcome = SendOutcome(request.form["outcome"])
    FAKE_CHANNELS[connection.channel].set_send_outcome(connection.external_account_id, outcome)
    return redirect_to_control_page()


@blueprint.get("/replies")
def list_replies() -> Response:
    return jsonify(describe_connection(get_requested_connection())["replies"])


@blueprint.get("/authorize")
def show_consent_page() -> str:
    return render_template(
        "channel_consent.html",
        callback_path=CALLBACK_PATH,
        state=request.args["state"],
        username=f"shop.{secrets.token_hex(2)}",
    )


@blueprint.get("/<channel>/media/<media_key>")
def get_media(channel: str, media_key: str) -> Response:
    content = FAKE_CHANNELS[Channel(channel)].download_media(media_key) or abort(404)
    return Response(content, mimetype="image/jpeg")


@blueprint.app_template_global()
def list_fake_connections(shop: Shop) -> list[dict[str, Any]]:
    query = select(ChannelConnection).filter_by(shop_id=shop.id).order_by("channel")
    return [describe_connection(connection) for connection in db.session.scalars(query)]


def describe_connection(connection: ChannelConnection) -> dict[str, Any]:
    adapter = FAKE_CHANNELS[connection.channel]
    account_id = connection.external_account_id
    return {
        "channel": connection.channel,
        "status": connection.status,
        "outcome": adapter.get_send_outcome(account_id),
        "replies": [asdict(message) for message in adapter.list_sent_messages(account_id)],
    }


def get_requested_shop() -> Shop:
    slug = request.values["slug"]
    return find_shop_by_slug(slug) or abort(404, f"no shop has the slug {slug}")


def get_requested_connection() -> ChannelConnection:
    shop, channel = get_requested_shop(), Channel(request.values["channel"])
    connection = service.find_connection(shop.id, channel)
    if connection is None or connection.status is ConnectionStatus.DISCONNECTED:
        abort(404, f"shop {shop.slug} has not connected {channel}")
    return connection
