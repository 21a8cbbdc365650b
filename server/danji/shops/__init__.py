"""Shops, their settings and the per-shop write lock."""
