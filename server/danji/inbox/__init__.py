"""Conversations of every channel, their messages and the owner's replies."""
