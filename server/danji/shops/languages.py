from flask import request

from danji.shops.models import Language


def get_browser_language() -> Language:
    """Return the language for a page that belongs to no known shop."""
    return Language(request.accept_languages.best_match(list(Language), Language.KOREAN))
