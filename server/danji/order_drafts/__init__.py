"""Extracts an order draft from chat text with plain rules."""
