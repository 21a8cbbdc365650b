"""The fake message provider and its section of the control page."""
