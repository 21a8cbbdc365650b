"""Menu items and their options."""
