from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Any, Literal

import orjson
from flask import Flask
from flask_jwt_extended import JWTManager
from werkzeug.middleware.proxy_fix import ProxyFix

from danji.account_deletion import routes as account_deletion_routes
from danji.accounts import reset_page
from danji.accounts import routes as account_routes
from danji.channels import oauth_routes, webhook_routes
from danji.channels import routes as channel_routes
from danji.channels import tasks as channel_tasks
from danji.channels.adapter import ChannelAdapter
from danji.channels.enums import Channel
from danji.cleanup import tasks as cleanup_tasks
from danji.core import health
from danji.core.api import OPENAPI_CONFIG, DanjiApi
from danji.core.clock import Clock
from danji.core.connection_checks import register_connection_checks
from danji.core.database import db, get_sqlalchemy_url
from danji.core.error_handlers import register_error_handlers
from danji.core.event_manager import RedisEventManager
from danji.core.json_provider import JsonProvider
from danji.core.mail import MailSender, configure_mail
from danji.core.rate_limits import configure_rate_limits
from danji.core.realtime import socketio
from danji.core.redis import create_redis_client
from danji.core.request_bodies import SizeLimitedRequest
from danji.core.request_log import register_request_log
from danji.core.security_headers import add_security_headers
from danji.core.settings import Settings
from danji.core.tasks import create_celery
from danji.core.transactions import finish_request_transaction
from danji.customer_merges import routes as customer_merge_routes
from danji.customers import routes as customer_routes
from danji.inbox import routes as inbox_routes
from danji.inbox import tasks as inbox_tasks
from danji.media import routes as media_routes
from danji.menu import routes as menu_routes
from danji.notifications import routes as notification_routes
from danji.notifications import tasks as notification_tasks
from danji.notifications.commands import register_default_templates
from danji.notifications.provider import MessageProvider
from danji.order_drafts import routes as order_draft_routes
from danji.order_forms import routes as order_form_routes
from danji.orders import routes as order_routes
from danji.owner_alerts import routes as owner_alert_routes
from danji.owner_alerts import tasks as owner_alert_tasks
from danji.payments import routes as payment_routes
from danji.public_orders import page_routes
from danji.public_orders import routes as public_order_routes
from danji.reports import document_routes
from danji.reports import routes as report_routes
from danji.shops import routes as shop_routes
from danji.shops import schedule_routes, upload_routes
from danji.shops.sockets import register_socket_handlers
from danji.sync import routes as sync_routes

MAX_JSON_BYTES = 256 * 1024
# The wheel has the migrations inside the package, and a checkout has them beside it.
MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"
if not MIGRATIONS_DIRECTORY.is_dir():
    MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

# Described in openapi.json.
API_BLUEPRINTS = [
    health.blueprint,
    account_routes.public_blueprint,
    account_routes.blueprint,
    account_deletion_routes.blueprint,
    shop_routes.setup_blueprint,
    shop_routes.blueprint,
    schedule_routes.blueprint,
    upload_routes.blueprint,
    channel_routes.blueprint,
    customer_routes.blueprint,
    order_routes.blueprint,
    order_draft_routes.blueprint,
    payment_routes.review_blueprint,
    payment_routes.blueprint,
    customer_merge_routes.blueprint,
    inbox_routes.blueprint,
    menu_routes.blueprint,
    order_form_routes.blueprint,
    public_order_routes.blueprint,
    report_routes.blueprint,
    notification_routes.template_blueprint,
    notification_routes.log_blueprint,
    owner_alert_routes.blueprint,
    owner_alert_routes.settings_blueprint,
    sync_routes.blueprint,
]

# Pages, files and webhooks, which the app's API client does not call.
PAGE_BLUEPRINTS = [
    reset_page.blueprint,
    media_routes.blueprint,
    page_routes.blueprint,
    document_routes.blueprint,
    oauth_routes.blueprint,
    webhook_routes.blueprint,
]

BEAT_SCHEDULE: dict[str, Any] = {
    **channel_tasks.BEAT_SCHEDULE,
    **cleanup_tasks.BEAT_SCHEDULE,
    **inbox_tasks.BEAT_SCHEDULE,
    **notification_tasks.BEAT_SCHEDULE,
    **owner_alert_tasks.BEAT_SCHEDULE,
}

# "gevent" under gunicorn; "threading" in every other process.
AsyncMode = Literal["gevent", "threading"]


@dataclass(frozen=True)
class Adapters:
    """The server's connections to the outside, supplied by an entry point."""

    clock: Clock
    mail_sender: MailSender
    message_provider: MessageProvider | None
    channels: Mapping[Channel, ChannelAdapter]


def create_app(
    settings: Settings, adapters: Adapters, async_mode: AsyncMode = "threading"
) -> Flask:
    app = Flask("danji", static_folder=None)
    app.request_class = SizeLimitedRequest
    app.json = JsonProvider(app)
    app.config.update(
        OPENAPI_CONFIG,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_JSON_BYTES,
    )
    app.extensions.update(
        settings=settings,
        redis=create_redis_client(settings),
        celery=create_celery(app, settings, BEAT_SCHEDULE),
        clock=adapters.clock,
        message_provider=adapters.message_provider,
        channel_adapters=adapters.channels,
    )
    register_request_log(app)
    app.after_request(add_security_headers)
    JWTManager(app)
    configure_database(app, settings)
    if async_mode != "gevent":
        configure_migrations(app)
    configure_mail(app, settings, adapters.mail_sender)
    configure_rate_limits(app, settings)
    configure_realtime(app, settings, async_mode)
    register_routes(app)
    app.cli.add_command(register_default_templates)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def configure_database(app: Flask, settings: Settings) -> None:
    app.config.update(
        SQLALCHEMY_DATABASE_URI=get_sqlalchemy_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": 10,
            "max_overflow": 5,
            "json_deserializer": orjson.loads,
            "connect_args": {"connect_timeout": 10},
            # Keeps phone numbers and message text out of logged exceptions.
            "hide_parameters": True,
        },
    )
    db.init_app(app)
    with app.app_context():
        register_connection_checks(db.engine)
    app.after_request(finish_request_transaction)


def configure_migrations(app: Flask) -> None:
    # Imported here because Alembic takes 7 MiB and an API worker runs no migration.
    from flask_migrate import Migrate

    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def configure_realtime(app: Flask, settings: Settings, async_mode: AsyncMode) -> None:
    channel = f"{settings.redis_key_prefix}:events"
    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode=async_mode,
        client_manager=RedisEventManager(app.extensions["redis"], channel),
        transports=["websocket"],
        # The handshake carries a token, not a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )
    register_socket_handlers(app, socketio)


def register_routes(app: Flask) -> None:
    api = DanjiApi(app)
    for blueprint in API_BLUEPRINTS:
        api.register_blueprint(blueprint)
    for page_blueprint in PAGE_BLUEPRINTS:
        app.register_blueprint(page_blueprint)
    register_error_handlers(app)
