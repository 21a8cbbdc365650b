from flask import Response, request

from danji.core.database import db
from danji.core.idempotency import store_idempotent_response


def begin_request_transaction() -> None:
    """Skip BEGIN and COMMIT for a GET: under READ COMMITTED they do not change what it reads."""
    if request.method == "GET":
        db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def finish_request_transaction(response: Response) -> Response:
    """Commit the request's one transaction, or roll it back if the response is an error."""
    if response.status_code >= 400:
        db.session.rollback()
    else:
        store_idempotent_response(response)
        db.session.commit()
    return response
