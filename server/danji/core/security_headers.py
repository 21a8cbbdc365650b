from flask import Response

from danji.core.settings import get_settings

# A route that serves a page or a cacheable file sets its own value of the header.
DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    # Order links, reset links and OAuth callbacks are credentials.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

# For a page without scripts, whose styles are in its HTML.
STATIC_PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "X-Robots-Tag": "noindex",
}


def add_security_headers(response: Response) -> Response:
    for name, value in DEFAULT_HEADERS.items():
        response.headers.setdefault(name, value)
    if get_settings().public_url.startswith("https://"):
        response.headers["Strict-Transport-Security"] = "max-age=31536000"
    return response
