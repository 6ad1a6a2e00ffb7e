"""Sends Mileflare's alerts through the operator's mail-to-SMS gateway."""
