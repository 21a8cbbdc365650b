"""The control page at /dev. Each template in templates/control/ is one section."""

from pathlib import Path

from flask import Blueprint, Response, jsonify, render_template
from sqlalchemy import select

from danji.core.database import db
from danji.core.security_headers import STATIC_PAGE_HEADERS
from danji.shops.models import Shop
from dev import bank_alerts, clock
from dev.channels import control as channel_control
from dev.messages import control as message_control
from dev.recordings import list_recordings

SECTIONS_DIRECTORY = Path(__file__).parent / "templates" / "control"

blueprint = Blueprint("dev", __name__, url_prefix="/dev", template_folder="templates")
blueprint.register_blueprint(bank_alerts.blueprint)
blueprint.register_blueprint(clock.blueprint)
blueprint.register_blueprint(message_control.blueprint)
blueprint.register_blueprint(channel_control.blueprint)


@blueprint.after_request
def allow_inline_styles(response: Response) -> Response:
    response.headers.update(STATIC_PAGE_HEADERS)
    return response


@blueprint.get("")
def show_control_page() -> str:
    return render_template(
        "control_page.html",
        sections=sorted(path.stem for path in SECTIONS_DIRECTORY.glob("*.html")),
        shops=db.session.scalars(select(Shop).order_by(Shop.created_at)).all(),
        list_recordings=list_recordings,
    )


@blueprint.get("/recordings/<kind>")
def get_recordings(kind: str) -> Response:
    return jsonify(list_recordings(kind))
