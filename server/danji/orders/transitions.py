from danji.core.clock import get_now
from danji.core.errors import ConflictError, FieldError, InvalidFieldsError
from danji.orders.changes import record_change
from danji.orders.inputs import StatusCommand
from danji.orders.models import Order, OrderEventType
from danji.orders.status import TRANSITIONS, OrderStatus, list_next_statuses
from danji.shops.models import Shop


def change_status(shop: Shop, order: Order, command: StatusCommand) -> None:
    """Apply a legal transition to an order from `lock_order`."""
    if command.status not in TRANSITIONS[order.status]:
        message = f"cannot change status from {order.status} to {command.status}"
        raise ConflictError(message, code="invalid_transition")
    if command.status not in list_next_statuses(order.status, order.pickup_at, get_now()):
        message = f"pickupAt {order.pickup_at.isoformat()} has not passed"
        raise ConflictError(message, code="pickup_not_passed")
    if command.status is OrderStatus.REJECTED:
        if not command.reason:
            raise InvalidFieldsError(FieldError("reason", "required", "a rejection needs a reason"))
        order.reject_reason = command.reason
    order.status = command.status
    record_change(
        shop, order, OrderEventType.STATUS_CHANGED, command, send_message=command.send_message
    )
