"""Status transitions. src/domain/orderStatus.ts is the clients' counterpart."""

from datetime import datetime
from enum import StrEnum


class OrderStatus(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    READY = "ready"
    PICKED_UP = "pickedUp"
    NO_SHOW = "noShow"
    CANCELLED = "cancelled"
    REJECTED = "rejected"


TRANSITIONS: dict[OrderStatus, tuple[OrderStatus, ...]] = {
    OrderStatus.REQUESTED: (OrderStatus.CONFIRMED, OrderStatus.REJECTED, OrderStatus.CANCELLED),
    OrderStatus.CONFIRMED: (OrderStatus.READY, OrderStatus.CANCELLED, OrderStatus.NO_SHOW),
    OrderStatus.READY: (OrderStatus.PICKED_UP, OrderStatus.NO_SHOW),
    OrderStatus.PICKED_UP: (),
    OrderStatus.NO_SHOW: (),
    OrderStatus.CANCELLED: (),
    OrderStatus.REJECTED: (),
}

EDITABLE_STATUSES = (OrderStatus.REQUESTED, OrderStatus.CONFIRMED)
OPEN_STATUSES = (*EDITABLE_STATUSES, OrderStatus.READY)
# An inactive order takes no capacity, owes nothing and can be deleted.
INACTIVE_STATUSES = (OrderStatus.CANCELLED, OrderStatus.REJECTED)


def list_next_statuses(
    status: OrderStatus, pickup_at: datetime, now: datetime
) -> list[OrderStatus]:
    return [
        next_status
        for next_status in TRANSITIONS[status]
        if next_status is not OrderStatus.NO_SHOW or pickup_at < now
    ]
