"""Alerts to the owner: Socket.IO to running apps, and e-mail when none acknowledges them."""
