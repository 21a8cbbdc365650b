import httpx


def test_control_page_renders(start_server, shop):
    assert "Advance clock" in httpx.get(f"{start_server()}/dev").text
