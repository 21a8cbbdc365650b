from uuid import UUID

from danji.accounts.blueprint import get_token_claims
from danji.owner_alerts import service
from danji.owner_alerts.models import AlertSettings
from danji.owner_alerts.schemas import (
    AlertSettingsChangesSchema,
    AlertSettingsSchema,
    PushTokenSchema,
)
from danji.shops.blueprint import OwnerBlueprint, get_current_shop

blueprint = OwnerBlueprint("owner_alerts", __name__)
settings_blueprint = OwnerBlueprint("alert_settings", __name__)


@blueprint.put("/push-token")
@blueprint.arguments(PushTokenSchema)
@blueprint.response(204)
def register_push_token(body: dict[str, str]) -> None:
    service.register_push_token(get_current_shop().id, get_token_claims().session_id, body["token"])


@blueprint.delete("/owner-alerts/<uuid:owner_alert_id>")
@blueprint.response(204)
def acknowledge_owner_alert(owner_alert_id: UUID) -> None:
    service.acknowledge_alert(get_current_shop().id, owner_alert_id)


@settings_blueprint.get("/alert-settings")
@settings_blueprint.response(200, AlertSettingsSchema)
def get_alert_settings() -> AlertSettings:
    return service.get_or_create_settings(get_current_shop().id)


@settings_blueprint.patch("/alert-settings")
@settings_blueprint.arguments(AlertSettingsChangesSchema)
@settings_blueprint.response(200, AlertSettingsSchema)
def update_alert_settings(changes: dict[str, bool]) -> AlertSettings:
    return service.update_settings(get_current_shop().id, changes)
