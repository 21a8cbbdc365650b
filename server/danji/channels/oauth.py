"""Instagram's authorization code flow.

Anyone can open a consent URL, so the callback connects nothing. It shows a confirmation code to
the person who signed in, and the shop connects the account by sending that code from the app.
"""

import secrets
import string
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from danji.channels.encryption import decrypt_secret, encrypt_secret
from danji.channels.enums import Channel
from danji.channels.errors import AuthorizationExpiredError
from danji.channels.models import ChannelAuthorization, ChannelConnection
from danji.channels.registry import get_instagram_adapter
from danji.channels.service import connect_channel
from danji.core.clock import get_now
from danji.core.database import db
from danji.core.errors import FieldError, InvalidFieldsError
from danji.shops.models import Shop

CALLBACK_PATH = "/channels/instagram/callback"
AUTHORIZATION_LIFETIME = timedelta(minutes=30)
CONFIRMATION_CODE_LENGTH = 6


def start_authorization(shop: Shop) -> str:
    """Return the URL of the provider's consent page. The shop's earlier URLs stop working."""
    adapter = get_instagram_adapter()
    db.session.execute(delete(ChannelAuthorization).filter_by(shop_id=shop.id))
    expires_at = get_now() + AUTHORIZATION_LIFETIME
    authorization = ChannelAuthorization(shop_id=shop.id, expires_at=expires_at)
    db.session.add(authorization)
    db.session.flush()
    return adapter.build_authorization_url(str(authorization.id))


def get_authorization(state: UUID | None) -> ChannelAuthorization:
    authorization = db.session.scalar(
        select(ChannelAuthorization)
        .where(ChannelAuthorization.id == state, ChannelAuthorization.expires_at > get_now())
        .with_for_update()
    )
    if authorization is None:
        raise AuthorizationExpiredError("state is unknown, expired or already used")
    return authorization


def store_oauth_code(authorization: ChannelAuthorization, oauth_code: str) -> str:
    """Return a new confirmation code. One from an earlier callback must not redeem `oauth_code`."""
    digits = (secrets.choice(string.digits) for _ in range(CONFIRMATION_CODE_LENGTH))
    authorization.confirmation_code = "".join(digits)
    authorization.encrypted_oauth_code = encrypt_secret(oauth_code)
    return authorization.confirmation_code


def confirm_authorization(shop: Shop, confirmation_code: str) -> ChannelConnection:
    """Connect the account that signed in. A rollback leaves `confirmation_code` valid."""
    encrypted_oauth_code = db.session.scalar(
        delete(ChannelAuthorization)
        .filter_by(shop_id=shop.id, confirmation_code=confirmation_code)
        .where(ChannelAuthorization.expires_at > get_now())
        .returning(ChannelAuthorization.encrypted_oauth_code)
    )
    oauth_code = decrypt_secret(encrypted_oauth_code)
    if oauth_code is None:
        message = "confirmationCode is unknown, expired or already used"
        raise InvalidFieldsError(FieldError("confirmationCode", "wrong_confirmation_code", message))
    return connect_channel(shop.id, Channel.INSTAGRAM, oauth_code)
