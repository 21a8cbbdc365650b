from tests.fixtures.app import get_field_errors


def test_link_works_until_it_is_ten_minutes_old(client, request_link, clock):
    url = request_link("prepSheet").json["url"]

    clock.advance(minutes=9, seconds=59)
    assert client.get(url).status_code == 200
    clock.advance(seconds=1)
    assert client.get(url).status_code == 410


def test_link_stops_working_after_sign_out(client, owner_client, request_link):
    url = request_link("prepSheet").json["url"]

    owner_client.post("/auth/logout")

    assert client.get(url).status_code == 410


def test_signature_of_another_link_is_refused(client, request_link):
    payload = request_link("orderExport").json["url"].rpartition(".")[0]
    signature = request_link("prepSheet").json["url"].rpartition(".")[2]

    assert client.get(f"{payload}.{signature}").status_code == 410


def test_document_is_neither_cached_nor_indexed(open_document):
    headers = open_document("prepSheet").headers

    assert (headers["Cache-Control"], headers["X-Robots-Tag"]) == ("no-store", "noindex")


def test_printed_range_is_limited_to_31_days(request_link):
    assert get_field_errors(request_link("prepSheet", to="2027-02-16")) == {"to": "range_too_long"}


def test_export_range_is_not_limited(request_link):
    assert request_link("orderExport", to="2100-12-31").status_code == 201


def test_reversed_range_is_refused(request_link):
    response = request_link("orderExport", to="2027-01-15")

    assert get_field_errors(response) == {"to": "end_before_start"}
