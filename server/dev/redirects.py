from flask import redirect, request
from werkzeug import Response


def redirect_to_control_page() -> Response:
    """Answer a control page form by returning to the section that it belongs to."""
    section = (request.blueprint or "").rpartition(".")[2]
    return redirect(f"/dev#{section}", 303)
