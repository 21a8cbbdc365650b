import pytest


@pytest.fixture
def request_link(owner_client):
    """Request a link for Saturday, 16 January 2027. `values` are JSON fields."""

    def _request_link(document_type, **values):
        defaults = {
            "type": document_type,
            "language": "en",
            "from": "2027-01-16",
            "to": "2027-01-16",
        }
        return owner_client.post("/reports/document-links", json=defaults | values)

    return _request_link


@pytest.fixture
def open_document(client, request_link):
    """Fetch a document as a browser does, without the session token."""
    return lambda *args, **values: client.get(request_link(*args, **values).json["url"])
