import pytest


@pytest.mark.parametrize("path", ["/health", "/shop", "/missing"])
def test_response_forbids_scripts_frames_sniffing_and_caching(client, path):
    headers = client.get(path).headers

    assert headers["Content-Security-Policy"] == "default-src 'none'; frame-ancestors 'none'"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Cache-Control"] == "no-store"


def test_image_keeps_its_own_cache_policy(client, shop, create_media):
    assert "immutable" in client.get(create_media(shop).url).headers["Cache-Control"]


def test_https_server_requires_https_from_browsers(client):
    assert client.get("/health").headers["Strict-Transport-Security"] == "max-age=31536000"


def test_http_server_does_not_require_https(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_url", "http://localhost:8000")

    assert "Strict-Transport-Security" not in client.get("/health").headers
