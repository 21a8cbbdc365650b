from celery import shared_task
from sqlalchemy import select

from danji.accounts.models import Account
from danji.accounts.passwords import create_reset_token
from danji.accounts.reset_text import RESET_TEXT
from danji.core.database import db
from danji.core.mail import send_mail
from danji.core.settings import get_settings
from danji.core.tasks import enqueue_after_commit


@shared_task
def send_reset_link(email: str, language: str) -> None:
    """Look the account up here, so that the request takes the same time for any `email`."""
    account_id = db.session.scalar(select(Account.id).filter_by(email=email))
    if account_id is None:
        return
    token = create_reset_token(account_id)
    link = f"{get_settings().public_url}/reset-password/{language}/{token}"
    text = RESET_TEXT[language]
    body = text["mail_body"].format(link=link)
    enqueue_after_commit(send_mail, email, text["mail_subject"], body)
