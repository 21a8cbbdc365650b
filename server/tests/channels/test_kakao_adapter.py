from uuid import uuid4

import pytest

from danji.channels.adapter import OutboundImage, OutboundMessage
from danji.channels.enums import EventKind, SendOutcome
from danji.channels.errors import ProviderUnavailableError
from tests.channels.mocks.kakao import build_message_webhook, build_result, build_webhook
from tests.channels.mocks.provider import CUSTOMER_ID

REPLY = OutboundMessage(uuid4(), CUSTOMER_ID, "네, 16시로 변경했습니다.")
IMAGE_REPLY = OutboundMessage(
    uuid4(), CUSTOMER_ID, OutboundImage("https://danji.example/media/cake.jpg", b"image bytes")
)


@pytest.fixture
def adapter(kakao_mock):
    return kakao_mock.create_adapter()


@pytest.fixture
def channel_account(adapter, kakao_mock):
    return adapter.connect(kakao_mock.valid_credential, None)


def test_keeps_all_19_digits_of_serial_number(adapter):
    webhook = build_message_webhook(serial_number=3000000000000000123, contents=["네"])

    [event] = adapter.receive(webhook)

    assert event.external_message_id == "3000000000000000123"


def test_accepts_text_in_singular_content_field(adapter):
    [event] = adapter.receive(build_message_webhook(content="내일 되나요?"))

    assert event.text == "내일 되나요?"


def test_accepts_photo_in_singular_content_field(adapter):
    webhook = build_message_webhook(type="photo", content={"url": "https://cdn.example/a"})

    [event] = adapter.receive(webhook)

    assert event.image_urls == ("https://cdn.example/a",)


def test_video_is_unsupported_content(adapter):
    webhook = build_message_webhook(type="video", contents=[{"url": "https://cdn.example/a"}])

    [event] = adapter.receive(webhook)

    assert (event.image_urls, event.has_unsupported_content) == ((), True)


def test_truncated_text_has_full_text_url(adapter):
    webhook = build_message_webhook(
        contents=["앞부분"], attachment={"url": "https://cdn.example/t"}
    )

    [event] = adapter.receive(webhook)

    assert event.full_text_url == "https://cdn.example/t"


def test_expired_session_event_names_its_session(adapter):
    [event] = adapter.receive(build_webhook("expired_session", session_id="900002"))

    assert (event.kind, event.session_id) == (EventKind.SESSION_CLOSED, "900002")


def test_send_after_session_end_reports_closed_window(adapter, kakao_mock, channel_account):
    kakao_mock.is_session_open = False

    assert adapter.send(channel_account, REPLY).outcome is SendOutcome.WINDOW_CLOSED


def test_repeated_send_counts_as_sent_and_delivers_once(adapter, kakao_mock, channel_account):
    adapter.send(channel_account, REPLY)

    assert adapter.send(channel_account, REPLY).outcome is SendOutcome.SENT
    assert len(kakao_mock.delivered_messages) == 1


def test_image_is_sent_by_url_of_its_upload(adapter, kakao_mock, channel_account):
    adapter.send(channel_account, IMAGE_REPLY)

    [(_, image_url)] = kakao_mock.delivered_messages
    assert kakao_mock.uploaded_images[image_url] == b"image bytes"


def test_refused_upload_rejects_message(adapter, kakao_mock, channel_account):
    kakao_mock.queued_responses.append(build_result(-505))

    assert adapter.send(channel_account, IMAGE_REPLY).outcome is SendOutcome.REJECTED
    assert kakao_mock.delivered_messages == []


def test_connect_with_wrong_dealer_headers_reports_unavailable_provider(kakao_mock):
    with pytest.raises(ProviderUnavailableError):
        kakao_mock.create_adapter(headers={}).connect(kakao_mock.valid_credential, None)


def test_media_download_omits_dealer_headers(adapter, httpserver):
    httpserver.expect_request("/cake.jpg").respond_with_data(b"image bytes")

    adapter.download_media(httpserver.url_for("/cake.jpg"))

    [(request, _)] = httpserver.log
    assert "X-Dealer-Key" not in request.headers
