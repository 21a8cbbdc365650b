from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from danji.core.database import db
from danji.core.errors import ConflictError, FieldError, InvalidFieldsError
from danji.orders import ledger
from danji.orders.changes import lock_order
from danji.orders.models import Order
from danji.payments.alert_parser import DepositAlert, parse_alerts
from danji.payments.models import Deposit
from danji.payments.review import list_recorded_fingerprints
from danji.payments.schemas import DepositInput
from danji.shops.models import Shop
from danji.shops.service import get_shop_record, lock_shop

RECENT_DEPOSIT_COUNT = 50


def record_deposits(shop: Shop, inputs: list[DepositInput]) -> list[Deposit]:
    """Record every deposit, or none if one is refused."""
    alerts = [read_deposit_alert(item.text, index) for index, item in enumerate(inputs)]
    return [record_deposit(shop, alert, item) for alert, item in zip(alerts, inputs, strict=True)]


def read_deposit_alert(text: str, index: int) -> DepositAlert:
    alerts = [alert for alert in parse_alerts(text) if isinstance(alert, DepositAlert)]
    if len(alerts) != 1:
        message = f"text holds {len(alerts)} deposits, not 1"
        raise InvalidFieldsError(FieldError(f"items.{index}.text", "invalid", message))
    return alerts[0]


def record_deposit(shop: Shop, alert: DepositAlert, values: DepositInput) -> Deposit:
    order = lock_order(shop, values.order_id)
    may_repeat = values.is_second_payment and alert.stated_time is None
    if not may_repeat and list_recorded_fingerprints(shop, [alert]):
        raise ConflictError("the alert is already recorded", code="deposit_already_recorded")
    if values.expected_balance_due not in (None, order.balance_due):
        message = f"balanceDue is {order.balance_due}, not {values.expected_balance_due}"
        raise ConflictError(message, code="balance_changed")

    deposit = Deposit(
        shop_id=shop.id,
        payment=ledger.record_payment(shop, order, alert.amount),
        order=order,
        fingerprint=alert.fingerprint,
        depositor_name=alert.depositor_name,
        amount=alert.amount,
    )
    db.session.add(deposit)
    db.session.flush()
    return deposit


def undo_deposit(shop: Shop, deposit_id: UUID) -> Order:
    deposit = get_shop_record(Deposit, lock_shop(shop.id), deposit_id)
    return ledger.delete_payment(shop, deposit.payment)


def list_recent_deposits(shop: Shop) -> Sequence[Deposit]:
    query = select(Deposit).filter_by(shop_id=shop.id).order_by(Deposit.created_at.desc())
    return db.session.scalars(query.limit(RECENT_DEPOSIT_COUNT)).all()
