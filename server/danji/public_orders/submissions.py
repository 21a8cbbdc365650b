"""Finds the order of a submission whose response did not reach the customer."""

import json
from uuid import UUID

from danji.core.database import db
from danji.core.errors import NotFoundError
from danji.core.models import IdempotencyRecord
from danji.public_orders.service import LinkedOrder, get_linked_order
from danji.shops.models import Shop


def get_submitted_order(shop: Shop, idempotency_key: UUID) -> LinkedOrder:
    record = db.session.get(IdempotencyRecord, (shop.owner_id, str(idempotency_key)))
    response = json.loads(record.response_body) if record and record.response_body else {}
    # The owner's own requests share the table, and none of their responses has this field.
    if "linkToken" not in response:
        raise NotFoundError("no order was placed with this idempotency_key")
    return get_linked_order(response["linkToken"])
