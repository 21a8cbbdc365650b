from dataclasses import dataclass
from typing import Self
from uuid import UUID

from danji.shops.models import Shop


@dataclass(frozen=True)
class Cursor:
    """A device's position in its shop's changes. Clients treat the text as opaque."""

    epoch: UUID
    # The device has every change up to this revision.
    revision: int
    # The shop's revision when the first sync began. Of older rows, only recent ones are sent.
    initial_revision: int

    @classmethod
    def create_initial(cls, shop: Shop) -> Self:
        return cls(shop.sync_epoch, revision=0, initial_revision=shop.revision)

    @classmethod
    def parse(cls, text: str) -> Self:
        """Raise ValueError unless `text` came from str(cursor)."""
        epoch, revision, initial_revision = text.split(".")
        return cls(UUID(epoch), int(revision), int(initial_revision))

    def __str__(self) -> str:
        return f"{self.epoch.hex}.{self.revision}.{self.initial_revision}"

    def is_valid_for(self, shop: Shop) -> bool:
        # A revision ahead of the shop's reveals a restore even if the epoch was not replaced.
        return self.epoch == shop.sync_epoch and all(
            0 <= revision <= shop.revision for revision in (self.revision, self.initial_revision)
        )
