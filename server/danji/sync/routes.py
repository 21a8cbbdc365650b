from typing import Any

import click

from danji.core.database import db
from danji.shops.blueprint import OwnerBlueprint, get_current_shop
from danji.sync import service
from danji.sync.schemas import ChangesQuerySchema, ChangesSchema

blueprint = OwnerBlueprint("sync", __name__)


@blueprint.get("/changes")
@blueprint.arguments(ChangesQuerySchema, location="query")
@blueprint.response(200, ChangesSchema)
def list_changes(query: dict[str, str]) -> dict[str, Any]:
    return service.list_changes(get_current_shop().id, query.get("cursor"))


@blueprint.cli.command("reset-epoch")
def reset_epoch() -> None:
    """Invalidate every device's cache. Run it after restoring the database from a backup."""
    service.replace_sync_epochs()
    db.session.commit()
    click.echo("Every device will refetch its data at the next sync.")
