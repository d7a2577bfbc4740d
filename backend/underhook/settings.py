from pydantic import PostgresDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """Settings for commands that need only the database."""

    # Validation errors omit input values, because settings contain secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: PostgresDsn


class FeedSettings(DatabaseSettings):
    """Settings for the feed refresh."""

    feed_refresh_enabled: bool = True
    youtube_api_key: SecretStr | None = None


class Settings(FeedSettings):
    """Server settings, read from environment variables."""
