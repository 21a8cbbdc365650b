from typing import Any
from uuid import UUID

from danji.core.rate_limits import limiter
from danji.notifications import send_log, template_editing
from danji.notifications.enums import Trigger
from danji.notifications.models import NotificationLog, NotificationTemplate
from danji.notifications.provider import get_message_provider
from danji.notifications.schemas import (
    NotificationLogPageSchema,
    NotificationLogQuerySchema,
    NotificationLogSchema,
    NotificationTemplateChangesSchema,
    NotificationTemplateListSchema,
    NotificationTemplateSchema,
)
from danji.notifications.send_log import LogQuery
from danji.notifications.templates import load_templates
from danji.shops.blueprint import OwnerBlueprint, get_current_shop, get_current_shop_key

template_blueprint = OwnerBlueprint("notification_templates", __name__)
log_blueprint = OwnerBlueprint("notification_logs", __name__)


@template_blueprint.get("/notification-templates")
@template_blueprint.response(200, NotificationTemplateListSchema)
def list_notification_templates() -> dict[str, Any]:
    shop = get_current_shop()
    templates = load_templates(shop)
    language = templates[Trigger.CONFIRMED].language
    return {
        "items": list(templates.values()),
        "sample_values": template_editing.build_sample_values(shop, language),
        "is_provider_configured": get_message_provider() is not None,
    }


@template_blueprint.patch("/notification-templates/<uuid:notification_template_id>")
@limiter.limit("120 per hour", key_func=get_current_shop_key)
@template_blueprint.arguments(NotificationTemplateChangesSchema)
@template_blueprint.response(200, NotificationTemplateSchema)
def update_notification_template(
    changes: dict[str, Any], notification_template_id: UUID
) -> NotificationTemplate:
    return template_editing.update_template(get_current_shop(), notification_template_id, changes)


@log_blueprint.get("/notification-logs")
@log_blueprint.arguments(NotificationLogQuerySchema, location="query")
@log_blueprint.response(200, NotificationLogPageSchema)
def list_notification_logs(query: LogQuery) -> dict[str, Any]:
    return send_log.list_logs(get_current_shop(), query)


@log_blueprint.post("/notification-logs/<uuid:notification_log_id>/resend")
@log_blueprint.response(200, NotificationLogSchema)
def resend_notification(notification_log_id: UUID) -> NotificationLog:
    return send_log.resend_notification(get_current_shop(), notification_log_id)
