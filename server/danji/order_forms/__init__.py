"""The blocks and questions of each shop's order form, and the answers to them."""
