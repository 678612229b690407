"""Settings for development, tests and benchmarks."""

from pathlib import Path
from typing import Any

from rotalift.settings import Settings, WorkerSettings

DEFAULTS_PATH = Path(__file__).with_name("defaults.env")


def load_dev_settings(**overrides: Any) -> Settings:
    addresses = WorkerSettings(_env_file=DEFAULTS_PATH).model_dump(mode="json")
    dev_values: dict[str, Any] = {
        "jwt_secret": "development-only-4f9c1b7e2a6d8035c9e1",
        "ai_provider_name": "Scripted AI",
        "ai_base_url": "https://ai.invalid/v1",
        "ai_api_key": "development-only",
        "ai_model": "scripted",
    }
    return Settings(**(addresses | dev_values | overrides))
