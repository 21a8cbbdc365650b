"""Orders from creation to pickup: pricing, limits, statuses and payments."""
