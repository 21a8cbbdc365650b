import unicodedata
from dataclasses import dataclass
from typing import Any

from marshmallow import fields, validate

from danji.accounts.reset_text import RESET_TEXT
from danji.core.schemas import RequestSchema, ResponseSchema, Text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
IS_EMAIL = validate.Email(error="invalid_email: must be an e-mail address")


class EmailAddress(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(254, validate=IS_EMAIL, **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, *args, **kwargs).lower()


class Password(Text):
    """Checked like any text but not trimmed, because spaces are part of a password."""

    def __init__(self, *, min_length: int = MIN_PASSWORD_LENGTH, **kwargs: Any) -> None:
        is_long_enough = validate.Length(
            min=min_length, error="password_too_short: must have at least {min} characters"
        )
        super().__init__(MAX_PASSWORD_LENGTH, allow_blank=True, validate=is_long_enough, **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        super()._deserialize(value, *args, **kwargs)
        return unicodedata.normalize("NFC", value)


@dataclass(frozen=True)
class Credentials:
    email: str
    password: str


class SignUpSchema(RequestSchema):
    target = Credentials

    email = EmailAddress(required=True)
    password = Password(required=True)


class SignInSchema(SignUpSchema):
    password = Password(required=True, min_length=1)


@dataclass(frozen=True)
class PasswordChange:
    current_password: str
    new_password: str


class PasswordChangeSchema(RequestSchema):
    target = PasswordChange

    current_password = Password(required=True, min_length=1)
    new_password = Password(required=True)


class PasswordResetRequestSchema(RequestSchema):
    email = EmailAddress(required=True)
    language = fields.String(load_default="ko", validate=validate.OneOf(list(RESET_TEXT)))


class SessionSchema(ResponseSchema):
    session_token = fields.String()
    account_id = fields.UUID()


class AccountSchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    support_email = fields.String(allow_none=True)
