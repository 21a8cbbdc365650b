"""Infrastructure that every feature package uses."""
