"""Matches pasted bank alerts to orders."""
