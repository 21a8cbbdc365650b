"""Entry point of gunicorn's gevent worker."""

from danji.adapters import create_production_app

app = create_production_app("gevent")
