from dataclasses import dataclass, field

from marshmallow import fields, validate

from danji.channels.enums import Channel, ConnectionStatus
from danji.core.schemas import RequestSchema, ResponseSchema, Text, Timestamp

MAX_KEY_LENGTH = 256


class ChannelConnectionSchema(ResponseSchema):
    id = fields.UUID()
    revision = fields.Integer()
    channel = fields.Enum(Channel, by_value=True)
    status = fields.Enum(ConnectionStatus, by_value=True)
    external_account_id = fields.String()
    account_name = fields.String(allow_none=True)
    connected_at = Timestamp()
    disconnected_at = Timestamp(allow_none=True)
    last_event_at = Timestamp(allow_none=True)


class ChannelConfigurationSchema(ResponseSchema):
    configured_channels = fields.List(fields.Enum(Channel, by_value=True))


class ChannelAuthorizationSchema(ResponseSchema):
    authorization_url = fields.String()


class AuthorizationConfirmationSchema(RequestSchema):
    confirmation_code = Text(MAX_KEY_LENGTH, required=True)


class ChannelWebhookSchema(ResponseSchema):
    url = fields.String()


@dataclass(frozen=True)
class ChannelKey:
    channel: str
    key: str = field(repr=False)


class ChannelKeySchema(RequestSchema):
    target = ChannelKey

    channel = fields.String(
        required=True, validate=validate.OneOf([Channel.KAKAO.value, Channel.NAVER.value])
    )
    # Naver's key is sent as an HTTP header value.
    key = Text(
        MAX_KEY_LENGTH,
        required=True,
        validate=validate.Regexp(
            r"^[!-~]+$", error="invalid_channel_key: must be ASCII without whitespace"
        ),
    )
