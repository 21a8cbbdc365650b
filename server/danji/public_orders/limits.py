"""Rate limits of the public routes.

A mobile carrier puts many customers behind one address, so the limits per address are wide and
those per phone number are narrow. Attempts are counted before the request runs, which bounds a
concurrent burst; accepted orders are counted afterwards, so a refusal does not use them up.
"""

from flask import request
from werkzeug import Response

from danji.core.phones import parse_mobile_phone
from danji.core.rate_limits import get_address_key
from danji.core.text import normalize_text

READ_LIMIT = "600 per minute"

ATTEMPTS_PER_ADDRESS = "60 per 10 minutes"
ATTEMPTS_PER_PHONE = "10 per 10 minutes"
ORDERS_PER_ADDRESS = "60 per hour"
ORDERS_PER_ADDRESS_AND_SHOP = "20 per hour"
ORDERS_PER_PHONE = "4 per hour; 8 per day"
ORDERS_PER_SHOP = "200 per hour"

PHOTOS_PER_ADDRESS = "60 per hour"
PHOTOS_PER_SHOP = "600 per hour"


def get_shop_key() -> str:
    return ascii((request.view_args or {})["slug"].lower())


def get_address_and_shop_key() -> str:
    return f"{get_address_key()}:{get_shop_key()}"


def get_phone_key() -> str:
    """Return the unvalidated body's phone number in E.164, or the address if it has none."""
    body = request.get_json(silent=True)
    text = str(body.get("phone")) if isinstance(body, dict) else ""
    return parse_mobile_phone(normalize_text(text)) or get_address_key()


def is_created(response: Response) -> bool:
    return response.status_code == 201
