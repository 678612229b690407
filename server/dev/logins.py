"""Test logins for development."""

from rotalift.settings import DatabaseSettings


async def seed_test_logins(settings: DatabaseSettings) -> None:
    """Insert one account per tier."""
