import pytest
from pydantic import ValidationError

from danji.channels.enums import Channel
from danji.channels.providers.factory import create_channel_adapters

PUBLIC_URL = "https://danji.example"


def test_only_naver_is_available_without_settings():
    assert list(create_channel_adapters(PUBLIC_URL)) == [Channel.NAVER]


def test_dealer_urls_enable_kakao(monkeypatch):
    monkeypatch.setenv("KAKAO_SEND_URL", "https://dealer.example/chat/send/plain")
    monkeypatch.setenv("KAKAO_UPLOAD_URL", "https://dealer.example/image/upload")

    assert Channel.KAKAO in create_channel_adapters(PUBLIC_URL)


def test_incomplete_instagram_settings_are_refused(monkeypatch):
    monkeypatch.setenv("INSTAGRAM_APP_ID", "1000000000000001")

    with pytest.raises(ValidationError, match="app_secret"):
        create_channel_adapters(PUBLIC_URL)
