from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, or_, select

from danji.accounts.models import Account
from danji.core.beat import build_poll_schedule
from danji.core.clock import get_now
from danji.core.database import db
from danji.core.mail import send_mail
from danji.owner_alerts.digest import build_digest
from danji.owner_alerts.models import AlertSettings, OwnerAlert
from danji.owner_alerts.service import get_or_create_settings
from danji.shops.models import Shop

MIN_EMAIL_INTERVAL = timedelta(minutes=5)


@shared_task
def email_unacknowledged_alerts() -> None:
    now = get_now()
    shop_ids = db.session.scalars(
        select(OwnerAlert.shop_id)
        .distinct()
        .outerjoin(AlertSettings, AlertSettings.shop_id == OwnerAlert.shop_id)
        .where(
            OwnerAlert.email_due_at <= now,
            or_(
                AlertSettings.last_emailed_at.is_(None),
                AlertSettings.last_emailed_at <= now - MIN_EMAIL_INTERVAL,
            ),
        )
    ).all()
    for shop_id in shop_ids:
        enqueue_digest(shop_id)
        db.session.commit()


def enqueue_digest(shop_id: UUID) -> None:
    alerts = db.session.scalars(
        delete(OwnerAlert)
        .where(OwnerAlert.shop_id == shop_id, OwnerAlert.email_due_at <= get_now())
        .returning(OwnerAlert)
    ).all()
    if not alerts:
        return
    shop = db.session.get_one(Shop, shop_id)
    get_or_create_settings(shop_id).last_emailed_at = get_now()
    # Enqueued before the commit, so that a Redis failure keeps the alerts for the next poll.
    send_mail.delay(db.session.get_one(Account, shop.owner_id).email, *build_digest(shop, alerts))


BEAT_SCHEDULE = build_poll_schedule((email_unacknowledged_alerts, timedelta(seconds=15)))
