"""The customer's order page: its API, its HTML and the order link."""
