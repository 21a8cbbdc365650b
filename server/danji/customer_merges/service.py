from uuid import UUID

from sqlalchemy import select

from danji.core.database import db
from danji.core.errors import FieldError, InvalidFieldsError
from danji.customers.models import Customer
from danji.inbox.conversations import publish_conversation
from danji.inbox.models import Conversation
from danji.orders.customer_totals import transfer_orders
from danji.shops.models import Shop
from danji.shops.service import delete_synced_record, get_shop_record, lock_shop


def merge_customers(shop: Shop, target_id: UUID, source_id: UUID) -> Customer:
    """Move the source's orders and conversations to the target, then delete the source.

    The target keeps its name, and its phone and handles where it has them. Both notes are kept.
    """
    if source_id == target_id:
        raise InvalidFieldsError(
            FieldError("sourceCustomerId", "same_customer", "must differ from the target customer")
        )
    shop = lock_shop(shop.id)
    target = get_shop_record(Customer, shop, target_id)
    source = get_shop_record(Customer, shop, source_id)

    transfer_orders(shop, source, target)
    for conversation in db.session.scalars(select(Conversation).filter_by(customer=source)).all():
        conversation.customer_id = target.id
        conversation.customer = target
        publish_conversation(conversation)
    delete_synced_record(shop, source)
    # A phone is unique in the shop, so the source must be gone before the target takes it.
    db.session.flush()

    target.phone = target.phone or source.phone
    target.handles = source.handles | target.handles
    target.note = "\n".join(note for note in (target.note, source.note) if note)
    target.created_at = min(target.created_at, source.created_at)
    target.revision = shop.revision
    return target
