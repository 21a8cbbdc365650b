"""The page that Instagram's consent page redirects to."""

from uuid import UUID

from flask import Blueprint, Response, g, render_template, request

from danji.channels import oauth
from danji.channels.errors import AuthorizationDeniedError
from danji.channels.oauth_text import PAGE_TEXT
from danji.core.database import db
from danji.core.errors import ApiError
from danji.core.security_headers import STATIC_PAGE_HEADERS
from danji.shops.languages import get_browser_language
from danji.shops.models import Shop

blueprint = Blueprint("channel_oauth", __name__, template_folder="templates")


@blueprint.get(oauth.CALLBACK_PATH)
def show_confirmation_code() -> Response:
    authorization = oauth.get_authorization(request.args.get("state", type=UUID))
    g.language = db.session.get_one(Shop, authorization.shop_id).language
    code = request.args.get("code")
    if not code:
        raise AuthorizationDeniedError("the callback has no code")
    return render_result("signed_in", 200, oauth.store_oauth_code(authorization, code))


@blueprint.errorhandler(ApiError)
def render_error(error: ApiError) -> Response:
    return render_result(error.code, error.status_code)


def render_result(result: str, status_code: int, confirmation_code: str | None = None) -> Response:
    language = g.get("language") or get_browser_language()
    title, instruction = PAGE_TEXT[language][result]
    html = render_template(
        "channels/authorization_result.html",
        language=language,
        title=title,
        confirmation_code=confirmation_code,
        instruction=instruction,
    )
    return Response(html, status_code, STATIC_PAGE_HEADERS)
