"""Sales figures, the order export and printable prep documents."""
