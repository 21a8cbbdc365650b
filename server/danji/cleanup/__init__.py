"""Nightly deletion of records and files that nothing needs any more."""
