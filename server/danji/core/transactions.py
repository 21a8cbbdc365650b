from flask import Response

from danji.core.database import db
from danji.core.idempotency import store_idempotent_response


def finish_request_transaction(response: Response) -> Response:
    """Commit the request's one transaction, or roll it back if the response is an error."""
    if response.status_code >= 400:
        db.session.rollback()
    else:
        store_idempotent_response(response)
        db.session.commit()
    return response
