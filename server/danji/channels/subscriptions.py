"""Stops the webhooks of an account whose credential is about to be erased."""

from celery import shared_task
from sqlalchemy import exists, select

from danji.channels.adapter import ChannelAccount, OAuthChannelAdapter
from danji.channels.encryption import decrypt_secret
from danji.channels.enums import Channel
from danji.channels.errors import ProviderUnavailableError
from danji.channels.models import ChannelConnection
from danji.channels.registry import get_adapters
from danji.core.database import db
from danji.core.tasks import enqueue_after_commit


def unsubscribe_after_commit(connection: ChannelConnection) -> None:
    """Call it before the credential of `connection` is replaced or erased."""
    adapter = get_adapters().get(connection.channel)
    if connection.encrypted_credential and isinstance(adapter, OAuthChannelAdapter):
        enqueue_after_commit(
            unsubscribe_account,
            connection.channel.value,
            connection.external_account_id,
            connection.encrypted_credential,
        )


@shared_task(autoretry_for=(ProviderUnavailableError,), retry_backoff=True, max_retries=20)
def unsubscribe_account(channel: str, account_id: str, encrypted_credential: bytes) -> None:
    """Do nothing if a shop has connected the account again."""
    is_connected = exists().where(
        ChannelConnection.channel == Channel(channel),
        ChannelConnection.external_account_id == account_id,
        ChannelConnection.encrypted_credential.is_not(None),
    )
    if db.session.scalar(select(is_connected)):
        return
    adapter = get_adapters().get(Channel(channel))
    credential = decrypt_secret(encrypted_credential)
    if credential and isinstance(adapter, OAuthChannelAdapter):
        adapter.unsubscribe(ChannelAccount(account_id, credential))
