from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from danji.core.database import db
from danji.core.errors import FieldError, InvalidFieldsError
from danji.customers.models import Customer
from danji.customers.search import build_contact_filter, parse_search
from danji.shops.models import Shop
from danji.shops.service import get_shop_record, lock_shop

MAX_SEARCH_RESULT_COUNT = 10

PHONE_QUERY = select(Customer).where(
    Customer.shop_id == bindparam("shop_id"), Customer.phone == bindparam("phone")
)


def create_customer(shop: Shop, name: str, phone: str | None = None) -> Customer:
    """Add a customer without flushing, so that the caller's changes go into the same INSERT."""
    customer = Customer(
        id=uuid4(),
        shop_id=shop.id,
        revision=lock_shop(shop.id).revision,
        name=name,
        phone=phone,
        order_count=0,
        no_show_count=0,
    )
    db.session.add(customer)
    return customer


def find_customer_by_phone(shop: Shop, phone: str) -> Customer | None:
    return db.session.scalar(PHONE_QUERY, {"shop_id": shop.id, "phone": phone})


def resolve_customer(
    shop: Shop, name: str, phone: str | None, selected_customer_id: UUID | None = None
) -> Customer:
    """Return the customer of an order, creating one if necessary. Names never join customers.

    `phone` decides. The customer that the owner selected is used when there is no `phone`, or
    when that customer has none yet. That customer then takes `phone` and `name`, which replaces a
    chat's placeholder or handle.
    """
    lock_shop(shop.id)
    selected = selected_customer_id and get_shop_record(Customer, shop, selected_customer_id)
    if phone is None:
        return selected or create_customer(shop, name)
    if customer := find_customer_by_phone(shop, phone):
        return customer
    if selected and selected.phone is None:
        return update_customer(shop, selected.id, {"name": name, "phone": phone})
    return create_customer(shop, name, phone)


def search_customers(shop: Shop, query: str) -> Sequence[Customer]:
    """Return the best matches, frequent customers first."""
    search = parse_search(query)
    statement = (
        select(Customer)
        .filter_by(shop_id=shop.id)
        .where(build_contact_filter(Customer.name, Customer.phone, search.mode))
        .order_by(Customer.order_count.desc(), Customer.name, Customer.id)
        .limit(MAX_SEARCH_RESULT_COUNT)
    )
    return db.session.scalars(statement, search.parameters).all()


def update_customer(shop: Shop, customer_id: UUID, changes: dict[str, Any]) -> Customer:
    """Change the customer's own record. Orders keep the name and phone they were placed under."""
    revision = lock_shop(shop.id).revision
    customer = get_shop_record(Customer, shop, customer_id)
    phone = changes.get("phone")
    if phone and phone != customer.phone and find_customer_by_phone(shop, phone):
        raise InvalidFieldsError(
            FieldError("phone", "phone_taken", "phone belongs to another customer")
        )
    for name, value in changes.items():
        setattr(customer, name, value)
    customer.revision = revision
    return customer
