from dev.app import create_dev_app

app = create_dev_app()
celery = app.extensions["celery"]
