"""Serves the development app on a throwaway database: `python -m dev.serve_temporary PORT`."""

import asyncio
import signal
import sys

import uvicorn

from dev.databases import open_temporary_database
from dev.logins import seed_test_logins
from dev.main import create_dev_app


def main() -> None:
    # Uvicorn re-raises SIGTERM after shutdown; exiting through Python drops the database.
    signal.signal(signal.SIGTERM, lambda _number, _frame: sys.exit())
    with open_temporary_database() as settings:
        asyncio.run(seed_test_logins(settings))
        uvicorn.run(create_dev_app(settings), port=int(sys.argv[1]), log_level="warning")


if __name__ == "__main__":
    main()
