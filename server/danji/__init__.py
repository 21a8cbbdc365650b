"""Danji API server."""
