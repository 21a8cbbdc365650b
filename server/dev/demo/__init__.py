"""Demo shops with invented customers, orders and chats."""
