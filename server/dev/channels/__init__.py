"""The fake channel provider and its section of the control page."""
