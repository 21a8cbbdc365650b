"""Writes openapi.json from the routes. Needs neither PostgreSQL nor Redis."""

import json
from pathlib import Path

from dev.app import create_dev_app

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def write_openapi() -> None:
    api = create_dev_app().extensions["flask-smorest"]["apis"][""]["ext_obj"]
    OUTPUT_PATH.write_text(json.dumps(api.spec.to_dict(), indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    write_openapi()
