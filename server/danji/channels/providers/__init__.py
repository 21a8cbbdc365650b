"""The real channel adapters."""
