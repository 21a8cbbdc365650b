"""Access to the channel adapters that the entry point supplied."""

from collections.abc import Mapping
from typing import cast

from flask import current_app

from danji.channels.adapter import ChannelAdapter, OAuthChannelAdapter
from danji.channels.enums import Channel
from danji.channels.errors import ChannelNotConfiguredError


def get_adapters() -> Mapping[Channel, ChannelAdapter]:
    return cast(Mapping[Channel, ChannelAdapter], current_app.extensions["channel_adapters"])


def get_adapter(channel: Channel) -> ChannelAdapter:
    adapter = get_adapters().get(channel)
    if adapter is None:
        raise ChannelNotConfiguredError(f"channel {channel} is not configured on this server")
    return adapter


def get_instagram_adapter() -> OAuthChannelAdapter:
    return cast(OAuthChannelAdapter, get_adapter(Channel.INSTAGRAM))
