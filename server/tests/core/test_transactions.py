from danji.core.database import db


def test_read_request_leaves_no_pooled_connection_in_autocommit_mode(owner_client):
    owner_client.get("/orders")

    connections = [db.engine.raw_connection() for _ in range(db.engine.pool.checkedin())]
    autocommit_flags = {connection.dbapi_connection.autocommit for connection in connections}
    for connection in connections:
        connection.close()

    assert autocommit_flags == {False}
