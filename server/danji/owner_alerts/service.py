from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from danji.core.clock import get_now
from danji.core.database import db
from danji.core.errors import NotFoundError
from danji.core.realtime import emit_after_commit
from danji.owner_alerts.models import AlertKind, AlertSettings, OwnerAlert, PushRegistration
from danji.shops.models import Shop

ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=30)
MAX_DETAIL_LENGTH = 120

RECIPIENT_QUERY = (
    select(AlertSettings, exists().where(PushRegistration.shop_id == Shop.id))
    .select_from(Shop)
    .outerjoin(AlertSettings)
    .where(Shop.id == bindparam("shop_id"))
)


def alert_owner(
    shop_id: UUID,
    kind: AlertKind,
    *,
    subject: str,
    detail: str = "",
    order_id: UUID | None = None,
    conversation_id: UUID | None = None,
) -> None:
    """Deliver an alert when the transaction commits, unless the owner has turned `kind` off.

    A suspended app can keep its socket open without running, so only an acknowledgement counts
    as delivery. An alert without one is e-mailed. `detail` is neither stored nor e-mailed.
    """
    settings, has_device = db.session.execute(RECIPIENT_QUERY, {"shop_id": shop_id}).one()
    if settings and not settings.is_enabled(kind):
        return

    email_due_at = get_now() + (ACKNOWLEDGEMENT_TIMEOUT if has_device else timedelta())
    alert = OwnerAlert(
        id=uuid4(), shop_id=shop_id, kind=kind, subject=subject, email_due_at=email_due_at
    )
    db.session.add(alert)
    payload = {
        "id": str(alert.id),
        "kind": kind,
        "subject": subject,
        "detail": detail[:MAX_DETAIL_LENGTH],
        "orderId": order_id and str(order_id),
        "conversationId": conversation_id and str(conversation_id),
    }
    emit_after_commit(shop_id, "owner:alert", payload)


def acknowledge_alert(shop_id: UUID, alert_id: UUID) -> None:
    """Cancel the alert's e-mail. Only the first of several devices finds the row."""
    statement = delete(OwnerAlert).filter_by(id=alert_id, shop_id=shop_id).returning(OwnerAlert.id)
    if db.session.scalar(statement) is None:
        raise NotFoundError(f"OwnerAlert {alert_id} does not exist")


def register_push_token(shop_id: UUID, session_id: UUID, token: str) -> None:
    db.session.execute(
        insert(PushRegistration)
        .values(session_id=session_id, shop_id=shop_id, token=token)
        .on_conflict_do_update(index_elements=["session_id"], set_={"token": token})
    )


def get_or_create_settings(shop_id: UUID) -> AlertSettings:
    db.session.execute(insert(AlertSettings).values(shop_id=shop_id).on_conflict_do_nothing())
    return db.session.get_one(AlertSettings, shop_id)


def update_settings(shop_id: UUID, changes: dict[str, bool]) -> AlertSettings:
    settings = get_or_create_settings(shop_id)
    for name, value in changes.items():
        setattr(settings, name, value)
    return settings
