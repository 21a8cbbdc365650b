"""Customers, joined to their orders by phone."""
