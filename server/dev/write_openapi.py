"""Writes openapi.json from the production routes."""

import json
from pathlib import Path

from fastapi import FastAPI

from rotalift.router import router

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    app = FastAPI(title="Rotalift API", version="1")
    app.include_router(router)
    OUTPUT_PATH.write_text(json.dumps(app.openapi(), indent=2) + "\n")


if __name__ == "__main__":
    main()
