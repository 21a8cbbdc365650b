import pytest
from pytest_httpserver import HTTPServer

from danji.channels.providers.http import MAX_DOWNLOAD_BYTES, is_allowed_url


@pytest.fixture(params=["naver", "kakao"])
def adapter(request):
    return request.getfixturevalue(f"{request.param}_mock").create_adapter()


@pytest.fixture
def other_server():
    with HTTPServer(host="127.0.0.1") as server:
        server.expect_request("/cake.jpg").respond_with_data(b"other content")
        yield server


def test_downloads_from_configured_origin(adapter, httpserver):
    httpserver.expect_request("/cake.jpg").respond_with_data(b"image bytes")

    assert adapter.download_media(httpserver.url_for("/cake.jpg")) == b"image bytes"


def test_makes_no_request_to_other_origin(adapter, other_server):
    assert adapter.download_media(other_server.url_for("/cake.jpg")) is None
    assert other_server.log == []


def test_does_not_follow_redirect(adapter, httpserver, other_server):
    headers = {"Location": other_server.url_for("/cake.jpg")}
    httpserver.expect_request("/cake.jpg").respond_with_data(status=302, headers=headers)

    assert adapter.download_media(httpserver.url_for("/cake.jpg")) is None
    assert other_server.log == []


def test_refuses_oversized_file(adapter, httpserver):
    httpserver.expect_request("/cake.jpg").respond_with_data(bytes(MAX_DOWNLOAD_BYTES + 1))

    assert adapter.download_media(httpserver.url_for("/cake.jpg")) is None


def test_returns_none_for_expired_url(adapter, httpserver):
    httpserver.expect_request("/cake.jpg").respond_with_data(status=404)

    assert adapter.download_media(httpserver.url_for("/cake.jpg")) is None


def test_wildcard_matches_subdomain():
    assert is_allowed_url("https://Talk.cdn.example/a.jpg", ["https://*.cdn.example"])


@pytest.mark.parametrize(
    "url",
    [
        "http://talk.cdn.example/a.jpg",
        "https://talk.cdn.example:8443/a.jpg",
        "https://talk.cdn.example.other.example/a.jpg",
        "https://talk.cdn.example@other.example/a.jpg",
        "https://other.example/talk.cdn.example",
        "https://othercdn.example/a.jpg",
        "https://talk.cdn.example:port/a.jpg",
        "not a URL",
    ],
)
def test_wildcard_does_not_match_other_origin(url):
    assert not is_allowed_url(url, ["https://*.cdn.example"])
