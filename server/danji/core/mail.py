from typing import Protocol

from celery import shared_task
from flask import Flask, current_app
from flask_mail import Mail, Message

from danji.core.settings import Settings


class MailSender(Protocol):
    def send(self, message: Message) -> None: ...


class SmtpMailSender:
    def send(self, message: Message) -> None:
        current_app.extensions["mail"].send(message)


def configure_mail(app: Flask, settings: Settings, sender: MailSender) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password and settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
    )
    Mail(app)
    app.extensions["mail_sender"] = sender


@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=5)
def send_mail(recipient: str, subject: str, body: str) -> None:
    sender: MailSender = current_app.extensions["mail_sender"]
    sender.send(Message(subject, [recipient], body))
