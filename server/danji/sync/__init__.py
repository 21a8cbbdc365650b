"""The changes that devices fetch to keep their cache current."""
