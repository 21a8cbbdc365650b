"""Instagram's authorization code flow, which the owner completes in a browser."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from danji.channels.errors import AuthorizationExpiredError
from danji.channels.models import ChannelAuthorization
from danji.channels.registry import get_instagram_adapter
from danji.core.clock import get_now
from danji.core.database import db
from danji.shops.models import Shop

CALLBACK_PATH = "/channels/instagram/callback"
AUTHORIZATION_LIFETIME = timedelta(minutes=30)


def start_authorization(shop: Shop) -> str:
    """Return the URL of the provider's consent page."""
    adapter = get_instagram_adapter()
    now = get_now()
    db.session.execute(
        delete(ChannelAuthorization).where(
            ChannelAuthorization.shop_id == shop.id, ChannelAuthorization.expires_at <= now
        )
    )
    authorization = ChannelAuthorization(shop_id=shop.id, expires_at=now + AUTHORIZATION_LIFETIME)
    db.session.add(authorization)
    db.session.flush()
    return adapter.build_authorization_url(str(authorization.id))


def consume_state(state: UUID | None) -> Shop:
    """Return the shop that started the flow. A rollback leaves `state` valid for a retry."""
    shop_id = db.session.scalar(
        delete(ChannelAuthorization)
        .where(ChannelAuthorization.id == state, ChannelAuthorization.expires_at > get_now())
        .returning(ChannelAuthorization.shop_id)
    )
    if shop_id is None:
        raise AuthorizationExpiredError("state is unknown, expired or already used")
    return db.session.get_one(Shop, shop_id)
