from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum

from danji.channels.enums import Channel

MEGABYTE = 1_000_000


class TextUnit(StrEnum):
    CHARACTERS = "characters"
    UTF8_BYTES = "utf8Bytes"


@dataclass(frozen=True)
class ChannelLimits:
    max_text_length: int
    text_unit: TextUnit
    max_image_bytes: int
    # Counted from the customer's latest message. None means that replies are always allowed.
    reply_window: timedelta | None
    # Meta's App Review rejects apps that keep copies of inbound images.
    can_store_images: bool

    def measure_text(self, text: str) -> int:
        return len(text.encode()) if self.text_unit is TextUnit.UTF8_BYTES else len(text)


CHANNEL_LIMITS = {
    Channel.KAKAO: ChannelLimits(
        max_text_length=1_000,
        text_unit=TextUnit.CHARACTERS,
        max_image_bytes=5 * MEGABYTE,
        reply_window=timedelta(days=30),
        can_store_images=True,
    ),
    Channel.INSTAGRAM: ChannelLimits(
        max_text_length=1_000,
        text_unit=TextUnit.UTF8_BYTES,
        max_image_bytes=8 * MEGABYTE,
        reply_window=timedelta(hours=24),
        can_store_images=False,
    ),
    Channel.NAVER: ChannelLimits(
        max_text_length=10_000,
        text_unit=TextUnit.CHARACTERS,
        max_image_bytes=20 * MEGABYTE,
        reply_window=None,
        can_store_images=True,
    ),
}
