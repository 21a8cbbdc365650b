from contextlib import suppress

from celery.worker.consumer import Consumer


class ReconnectingConsumer(Consumer):
    """Keeps a worker alive that loses Redis while it holds an unacknowledged task."""

    def on_connection_error_after_connected(self, exc: Exception) -> None:
        # Celery 5.7.0 closes the lost connection twice. The second time, kombu tries to restore
        # the task through a transport that has no client, and the worker exits.
        with suppress(AttributeError):
            super().on_connection_error_after_connected(exc)
