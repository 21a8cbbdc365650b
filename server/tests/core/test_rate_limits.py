import pytest

from danji.core.rate_limits import get_address_key


@pytest.mark.parametrize(
    ("address", "expected_key"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:7::1", "2001:db8:0:7::/64"),
        ("unknown", "unknown"),
    ],
)
def test_key_is_the_ipv4_address_or_the_ipv6_subnet(app, address, expected_key):
    with app.test_request_context(environ_base={"REMOTE_ADDR": address}):
        assert get_address_key() == expected_key
