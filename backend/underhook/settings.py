from pydantic import PostgresDsn
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """Settings for commands that need only the database."""

    # Validation errors omit input values, because settings contain secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    """Server settings, read from environment variables."""
