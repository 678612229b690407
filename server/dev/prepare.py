"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import asyncio
import sys

import asyncpg
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.databases import create_migrated_database
from dev.logins import seed_test_logins
from dev.settings import load_dev_settings


def main() -> None:
    settings = load_dev_settings()
    try:
        Redis.from_url(str(settings.redis_url), socket_connect_timeout=5).ping()
    except RedisError as error:
        sys.exit(f"Redis is unreachable. Start it or set REDIS_URL. {error}")
    try:
        create_migrated_database(settings)
    except (OSError, asyncpg.PostgresError) as error:
        url = make_url(str(settings.database_url))
        sys.exit(f"PostgreSQL is unreachable at {url}. Start it or set DATABASE_URL. {error}")
    asyncio.run(seed_test_logins(settings))


if __name__ == "__main__":
    main()
