import runpy

import pytest
from pydantic import ValidationError

from dev.settings import load_dev_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://database.invalid/rotalift",
    "REDIS_URL": "redis://redis.invalid",
    "JWT_SECRET": "0123456789abcdef" * 4,
    "SMTP_HOST": "smtp.invalid",
    "SMTP_SENDER": "codes@example.com",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def load_production_app():
    return runpy.run_module("rotalift.main")["app"]


def test_starts_without_an_ai_provider():
    assert load_production_app().state.resources.settings.ai_provider_name is None


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_refuses_to_start_without_a_required_variable(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ValidationError, match=name.lower()):
        load_production_app()


@pytest.mark.parametrize(
    "secret",
    ["9f3a61c07b", "x" * 64, "change-me-" * 4, load_dev_settings().jwt_secret.get_secret_value()],
)
def test_refuses_a_weak_secret_without_printing_it(monkeypatch, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(ValidationError, match="jwt_secret") as error_info:
        load_production_app()

    assert secret not in str(error_info.value)
