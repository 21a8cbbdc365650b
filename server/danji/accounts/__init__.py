"""Owner accounts and their sessions."""
