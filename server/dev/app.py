from flask import Flask, Response, request

from danji.app import Adapters, AsyncMode, create_app
from dev import control
from dev.channels.fake_adapter import FAKE_CHANNELS
from dev.clock import DevClock
from dev.mail import FakeMailSender
from dev.messages.fake_provider import FakeMessageProvider
from dev.settings import DevSettings


def create_fake_adapters() -> Adapters:
    return Adapters(
        clock=DevClock(),
        mail_sender=FakeMailSender(),
        message_provider=FakeMessageProvider(),
        channels=FAKE_CHANNELS,
    )


def create_dev_app(async_mode: AsyncMode = "threading") -> Flask:
    app = create_app(DevSettings(), create_fake_adapters(), async_mode)
    app.register_blueprint(control.blueprint)
    app.before_request(answer_preflight_request)
    app.after_request(allow_browser_preview)
    return app


def answer_preflight_request() -> Response | None:
    return Response(status=204) if request.method == "OPTIONS" else None


def allow_browser_preview(response: Response) -> Response:
    """Add CORS headers for the browser preview, which runs on another port of this host."""
    if request.origin and request.origin.startswith(("http://localhost:", "http://127.0.0.1:")):
        response.access_control_allow_origin = request.origin
        response.headers["Access-Control-Allow-Headers"] = "Authorization, *"
        response.headers["Access-Control-Allow-Methods"] = "*"
        response.headers["Access-Control-Expose-Headers"] = "*"
        response.access_control_max_age = 7200
    return response
