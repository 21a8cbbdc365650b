from datetime import UTC, datetime, timedelta
from typing import cast

from flask import Blueprint, request
from werkzeug import Response

from danji.core.clock import get_now
from danji.core.redis import build_redis_key, get_redis
from dev.redirects import redirect_to_control_page

blueprint = Blueprint("clock", __name__)


class DevClock:
    """Real time plus an offset that the API and the workers share through Redis."""

    def get_now(self) -> datetime:
        offset_seconds = cast(str | None, get_redis().get(build_redis_key("dev", "clock")))
        return datetime.now(UTC) + timedelta(seconds=float(offset_seconds or 0))


def set_dev_time(now: datetime) -> None:
    get_redis().set(build_redis_key("dev", "clock"), (now - datetime.now(UTC)).total_seconds())


@blueprint.post("/clock/advance")
def advance_clock() -> Response:
    set_dev_time(get_now() + timedelta(hours=float(request.form["hours"])))
    return redirect_to_control_page()


@blueprint.post("/clock/reset")
def reset_clock() -> Response:
    set_dev_time(datetime.now(UTC))
    return redirect_to_control_page()


@blueprint.app_template_global()
def get_dev_time() -> str:
    return get_now().strftime("%a %Y-%m-%d %H:%M KST")
