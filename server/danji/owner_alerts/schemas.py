from marshmallow import fields

from danji.core.schemas import RequestSchema, ResponseSchema, Text


class AlertToggles:
    new_order = fields.Boolean()
    new_message = fields.Boolean()
    channel_expired = fields.Boolean()
    send_failed = fields.Boolean()


class AlertSettingsSchema(AlertToggles, ResponseSchema):
    pass


class AlertSettingsChangesSchema(AlertToggles, RequestSchema):
    pass


class PushTokenSchema(RequestSchema):
    token = Text(200, required=True)
