from uuid import UUID

from danji.channels import oauth, service
from danji.channels.enums import Channel
from danji.channels.models import ChannelConnection
from danji.channels.registry import get_adapters
from danji.channels.schemas import (
    AuthorizationConfirmationSchema,
    ChannelAuthorizationSchema,
    ChannelConfigurationSchema,
    ChannelConnectionSchema,
    ChannelKey,
    ChannelKeySchema,
    ChannelWebhookSchema,
)
from danji.core.rate_limits import limiter
from danji.shops.blueprint import OwnerBlueprint, get_current_shop, get_current_shop_key
from danji.shops.service import get_shop_record

blueprint = OwnerBlueprint("channels", __name__)

# Each attempt calls a provider, which can block the whole server for bursts of requests.
# The limit also prevents guessing a confirmation code.
limit_connect_attempts = limiter.limit("30 per hour", key_func=get_current_shop_key)


@blueprint.get("/channels")
@blueprint.response(200, ChannelConfigurationSchema)
def get_channel_configuration() -> dict[str, list[Channel]]:
    return {"configured_channels": list(get_adapters())}


@blueprint.post("/channels/instagram/authorizations")
@limit_connect_attempts
@blueprint.response(201, ChannelAuthorizationSchema)
def start_instagram_authorization() -> dict[str, str]:
    return {"authorization_url": oauth.start_authorization(get_current_shop())}


@blueprint.post("/channels/instagram/authorizations/confirm")
@limit_connect_attempts
@blueprint.arguments(AuthorizationConfirmationSchema)
@blueprint.response(200, ChannelConnectionSchema)
def confirm_instagram_authorization(body: dict[str, str]) -> ChannelConnection:
    return oauth.confirm_authorization(get_current_shop(), body["confirmation_code"])


@blueprint.post("/channel-connections")
@limit_connect_attempts
@blueprint.arguments(ChannelKeySchema)
@blueprint.response(200, ChannelConnectionSchema)
def connect_channel(body: ChannelKey) -> ChannelConnection:
    return service.connect_channel(get_current_shop().id, Channel(body.channel), body.key)


@blueprint.post("/channel-connections/<uuid:connection_id>/disconnect")
@blueprint.response(200, ChannelConnectionSchema)
def disconnect_channel(connection_id: UUID) -> ChannelConnection:
    return service.disconnect_channel(get_shop_connection(connection_id))


@blueprint.get("/channel-connections/<uuid:connection_id>/webhook")
@blueprint.response(200, ChannelWebhookSchema)
def get_channel_webhook(connection_id: UUID) -> dict[str, str]:
    return {"url": service.get_webhook_url(get_shop_connection(connection_id))}


# Its response omits the new URL, because idempotency records store responses unencrypted.
@blueprint.post("/channel-connections/<uuid:connection_id>/webhook/rotate")
@blueprint.response(200, ChannelConnectionSchema)
def rotate_channel_webhook(connection_id: UUID) -> ChannelConnection:
    return service.rotate_webhook_secret(get_shop_connection(connection_id))


def get_shop_connection(connection_id: UUID) -> ChannelConnection:
    return get_shop_record(ChannelConnection, get_current_shop(), connection_id)
