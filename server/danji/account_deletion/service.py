from uuid import UUID

from sqlalchemy import delete, select

from danji.accounts.models import Account, AccountSession
from danji.accounts.sessions import revoke_sessions
from danji.channels.models import ChannelConnection, ChannelEvent
from danji.channels.subscriptions import unsubscribe_after_commit
from danji.core.database import db, run_after_commit
from danji.core.tasks import enqueue_after_commit
from danji.media.storage import delete_shop_files
from danji.media.tasks import delete_remaining_shop_files
from danji.shops.models import Shop
from danji.shops.service import lock_shop


def delete_account(account_id: UUID) -> None:
    """Delete the account's row, from which every other table cascades, and the shop's files."""
    if shop_id := db.session.scalar(select(Shop.id).filter_by(owner_id=account_id)):
        # A write locks the account through its idempotency record, then the shop. Taking the
        # locks in that order avoids a deadlock with another device's write.
        db.session.get_one(Account, account_id, with_for_update=True)
        # The inbox's worker locks an event, then the shop.
        db.session.execute(delete(ChannelEvent).filter_by(shop_id=shop_id))
        # The shop:changed event makes other devices sync and receive account_deleted.
        lock_shop(shop_id)
        for connection in db.session.scalars(select(ChannelConnection).filter_by(shop_id=shop_id)):
            unsubscribe_after_commit(connection)
        run_after_commit(lambda: delete_shop_files(shop_id))
        enqueue_after_commit(delete_remaining_shop_files, str(shop_id))
    revoke_sessions(AccountSession.account_id == account_id)
    db.session.execute(delete(Account).filter_by(id=account_id))
