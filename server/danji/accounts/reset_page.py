"""The page that a password reset link opens."""

from typing import Literal

from flask import Blueprint, Response, make_response, render_template, request
from marshmallow import ValidationError

from danji.accounts import passwords
from danji.accounts.reset_text import RESET_TEXT
from danji.accounts.schemas import Password
from danji.core.security_headers import STATIC_PAGE_HEADERS

PAGE_RULE = "/reset-password/<any(ko, en):language>/<token>"

blueprint = Blueprint("password_reset", __name__, template_folder="templates")


@blueprint.get(PAGE_RULE)
def show_reset_form(language: str, token: str) -> Response:
    return render_form(language, token)


@blueprint.post(PAGE_RULE)
def submit_reset_form(language: str, token: str) -> Response:
    submitted_password = request.form.get("password", "")
    try:
        password = Password().deserialize(submitted_password)
    except ValidationError:
        return render_form(language, token, invalid_field="password")
    if request.form.get("confirmation") != submitted_password:
        return render_form(language, token, invalid_field="confirmation")
    if not passwords.reset_password(token, password):
        return render_page("expired", 410, language, token)
    return render_page("done", 200, language, token)


def render_form(language: str, token: str, invalid_field: str | None = None) -> Response:
    account = passwords.find_reset_account(token)
    if account is None:
        return render_page("expired", 410, language, token)
    status_code = 422 if invalid_field else 200
    return render_page(
        "form", status_code, language, token, email=account.email, invalid_field=invalid_field
    )


def render_page(
    state: Literal["form", "done", "expired"],
    status_code: int,
    language: str,
    token: str,
    **context: str | None,
) -> Response:
    html = render_template(
        "reset_password.html",
        state=state,
        language=language,
        token=token,
        translations=RESET_TEXT,
        **context,
    )
    return make_response(html, status_code, STATIC_PAGE_HEADERS)
