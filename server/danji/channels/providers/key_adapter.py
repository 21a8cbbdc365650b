from danji.channels.adapter import ChannelAccount, ChannelAdapter
from danji.channels.enums import ConnectionStatus
from danji.channels.errors import CredentialRejectedError
from danji.core.digests import compute_digest


class KeyChannelAdapter(ChannelAdapter):
    """A provider whose pasted key also identifies the account, so its digest is the account id."""

    def connect(self, credential: str, current_account_id: str | None) -> ChannelAccount:
        account = ChannelAccount(compute_digest(credential), credential)
        if self.check_status(account) is ConnectionStatus.EXPIRED:
            raise CredentialRejectedError("the provider rejected the key")
        return account
