"""Automatic messages to customers: templates, scheduling, delivery and the send log."""
