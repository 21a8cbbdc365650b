"""Parsing that the providers' JSON payloads share."""

import json
from datetime import UTC, datetime
from typing import Annotated, Any, TypeVar

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints

from danji.channels.errors import MalformedWebhookError

# 3000-01-01, which is inside the range of datetime.
MAX_EPOCH_MILLISECONDS = 32_503_680_000_000


class Payload(BaseModel):
    # Kakao's 19-digit ids arrive as JSON numbers.
    model_config = ConfigDict(coerce_numbers_to_str=True)


PayloadT = TypeVar("PayloadT", bound=Payload)


def remove_unstorable_characters(value: Any) -> Any:
    """Drop NUL and lone surrogates, which PostgreSQL rejects. Truncation can split an emoji."""
    if not isinstance(value, str):
        return value
    return value.replace("\x00", "").encode(errors="ignore").decode()


Identifier = Annotated[str, StringConstraints(pattern=r"^[\x21-\x7e]{1,512}$")]
ProviderText = Annotated[str, BeforeValidator(remove_unstorable_characters)]
EpochMilliseconds = Annotated[int, Field(ge=0, le=MAX_EPOCH_MILLISECONDS)]


def parse_webhook(model: type[PayloadT], body: bytes) -> PayloadT:
    try:
        return model.model_validate(json.loads(body))
    except (ValueError, RecursionError):
        # The cause quotes the payload, which holds message text.
        raise MalformedWebhookError(f"webhook body is not a valid {model.__name__}") from None


def convert_epoch_milliseconds(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)
