"""Process configuration, read from environment variables."""

from pydantic import Field, HttpUrl, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """Settings for migrations."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn


class WorkerSettings(DatabaseSettings):
    """Settings for Celery and operator commands, which need no secrets."""

    redis_url: RedisDsn
    redis_key_prefix: str = "rotalift"


class Settings(WorkerSettings):
    """Settings for the API process."""

    jwt_secret: SecretStr = Field(min_length=32)

    ai_provider_name: str | None = None
    ai_base_url: HttpUrl | None = None
    ai_api_key: SecretStr | None = None
    ai_model: str | None = None
    ai_timeout_seconds: float = Field(default=60, gt=0, le=120)
