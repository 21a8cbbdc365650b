"""The page that Instagram's consent page redirects to."""

from uuid import UUID

from flask import Blueprint, Response, g, render_template, request

from danji.channels import oauth, service
from danji.channels.enums import Channel
from danji.channels.errors import AuthorizationDeniedError
from danji.channels.oauth_text import PAGE_TEXT
from danji.core.errors import ApiError
from danji.core.security_headers import STATIC_PAGE_HEADERS
from danji.shops.languages import get_browser_language

blueprint = Blueprint("channel_oauth", __name__, template_folder="templates")


@blueprint.get(oauth.CALLBACK_PATH)
def complete_authorization() -> Response:
    shop = oauth.consume_state(request.args.get("state", type=UUID))
    g.language = shop.language
    code = request.args.get("code")
    if not code:
        raise AuthorizationDeniedError("the callback has no code")
    connection = service.connect_channel(shop.id, Channel.INSTAGRAM, code)
    account_name = f"@{connection.account_name}" if connection.account_name else "Instagram"
    return render_result("connected", 200, summary=f"{account_name} · {shop.name}")


@blueprint.errorhandler(ApiError)
def render_error(error: ApiError) -> Response:
    return render_result(error.code, error.status_code)


def render_result(result: str, status_code: int, summary: str | None = None) -> Response:
    language = g.get("language") or get_browser_language()
    title, instruction = PAGE_TEXT[language].get(result, PAGE_TEXT[language]["failed"])
    html = render_template(
        "channels/authorization_result.html",
        language=language,
        is_connected=result == "connected",
        title=title,
        summary=summary,
        instruction=instruction,
    )
    return Response(html, status_code, STATIC_PAGE_HEADERS)
