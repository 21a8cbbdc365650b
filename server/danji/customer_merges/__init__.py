"""Suggests and merges two records of one customer."""
