import os

from danji.channels.adapter import ChannelAdapter
from danji.channels.enums import Channel
from danji.channels.oauth import CALLBACK_PATH
from danji.channels.providers.instagram import InstagramAdapter
from danji.channels.providers.kakao import KakaoAdapter
from danji.channels.providers.naver import NaverAdapter
from danji.channels.providers.settings import InstagramSettings, KakaoSettings, NaverSettings


def create_channel_adapters(public_url: str) -> dict[Channel, ChannelAdapter]:
    """Create the adapters that the environment configures. Incomplete settings raise."""
    adapters: dict[Channel, ChannelAdapter] = {Channel.NAVER: NaverAdapter(NaverSettings())}
    if os.environ.get("INSTAGRAM_APP_ID"):
        adapters[Channel.INSTAGRAM] = InstagramAdapter(
            InstagramSettings(), public_url + CALLBACK_PATH
        )
    if os.environ.get("KAKAO_SEND_URL"):
        adapters[Channel.KAKAO] = KakaoAdapter(KakaoSettings())
    return adapters
