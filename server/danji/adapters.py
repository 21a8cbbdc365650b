"""Builds the production application from the environment, with the real adapters."""

import sys

from flask import Flask
from pydantic import ValidationError

from danji.app import Adapters, AsyncMode, create_app
from danji.channels.providers.factory import create_channel_adapters
from danji.core.clock import SystemClock
from danji.core.logs import configure_logging
from danji.core.mail import SmtpMailSender
from danji.core.settings import Settings
from danji.notifications.bizmessage.provider import create_bizmessage_provider


def create_adapters(settings: Settings) -> Adapters:
    return Adapters(
        clock=SystemClock(),
        mail_sender=SmtpMailSender(),
        message_provider=create_bizmessage_provider(),
        channels=create_channel_adapters(settings.public_url),
    )


def create_production_app(async_mode: AsyncMode = "threading") -> Flask:
    try:
        settings = Settings()
        adapters = create_adapters(settings)
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()} ({item['msg']})" for item in error.errors())
        sys.exit(f"invalid {error.title}: {', '.join(problems)}")
    configure_logging(settings.log_level)
    return create_app(settings, adapters, async_mode)
