import pytest
import socketio

from tests.fixtures.processes import wait_until


def test_handshake_with_an_invalid_token_is_refused(start_server, connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(start_server(), "not-a-token")


def test_socket_receives_only_its_own_shops_events(
    start_server, connect_socket, owner_client, sign_in, create_shop
):
    other_owner_client = sign_in(create_shop(revision=1000).owner_id)
    socket = connect_socket(start_server(), owner_client.token)

    other_owner_client.patch("/shop", json={"dailyCap": 1})
    revision = owner_client.patch("/shop", json={"dailyCap": 2}).json["revision"]

    assert wait_until(lambda: socket.received_events) == [("shop:changed", {"revision": revision})]


def test_sign_out_in_another_process_closes_the_socket(start_server, connect_socket, owner_client):
    socket = connect_socket(start_server(), owner_client.token)

    owner_client.post("/auth/logout")

    assert wait_until(lambda: not socket.connected)
