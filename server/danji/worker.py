"""Entry point of the Celery worker, Celery beat and the flask command."""

from danji.adapters import create_production_app

app = create_production_app()
celery = app.extensions["celery"]
