"""Verification of store purchases, and the entitlement that they give an account."""
