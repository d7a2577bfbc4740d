import sys
from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from psycopg import ProgrammingError
from psycopg.conninfo import conninfo_to_dict
from pydantic import (
    AfterValidator,
    Field,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 8
DATABASE_URL_PREFIXES = ("postgresql://", "postgres://")
# uvicorn keeps restarting a worker that exits with any other status.
STARTUP_FAILURE_STATUS = 3

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def check_database_url(url: str) -> str:
    if not url.startswith(DATABASE_URL_PREFIXES):
        raise ValueError("Expected postgresql://user:password@host:port/database")
    try:
        conninfo_to_dict(url)
    except ProgrammingError:
        # libpq's message can quote the password.
        raise ValueError("The URL is malformed or has an unknown parameter") from None
    return url


DatabaseUrl = Annotated[str, AfterValidator(check_database_url)]


class EnvironmentSettings(BaseSettings):
    # Validation errors omit input values, because settings contain secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    """Settings for commands that need only the database."""

    database_url: DatabaseUrl


class FeedSettings(DatabaseSettings):
    """Settings for the feed refresh."""

    feed_refresh_enabled: bool = True
    youtube_api_key: SecretStr | None = None


class Settings(FeedSettings):
    """Server settings, read from environment variables."""

    jwt_secret: SecretStr
    media_directory: Path

    @field_validator("jwt_secret")
    @classmethod
    def check_secret_strength(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT:
            raise ValueError(
                f"Expected at least {MIN_SECRET_LENGTH} random characters."
                " Generate one with `openssl rand -hex 32`"
            )
        return secret


class SmtpSettings(EnvironmentSettings):
    """Settings for the SMTP server that delivers sign-in codes."""

    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: Annotated[str, Field(pattern=r"^[^\r\n]+@[^\r\n]+$")]

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("Set both SMTP_USERNAME and SMTP_PASSWORD, or neither")
        password = self.smtp_password.get_secret_value() if self.smtp_password else ""
        # smtplib encodes credentials as ASCII.
        if not f"{self.smtp_username}{password}".isascii():
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be ASCII")
        return self


class ProductionSettings(Settings, SmtpSettings):
    """Every setting of `underhook.main`."""


def load_settings_or_exit(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class`, or print one line for each invalid variable and end the process."""
    try:
        return settings_class()
    except ValidationError as error:
        for details in error.errors():
            subject = str(details["loc"][0]).upper() if details["loc"] else "settings"
            message = details["msg"].removeprefix("Value error, ")
            print(f"Invalid {subject}: {message}", file=sys.stderr)
        sys.exit(STARTUP_FAILURE_STATUS)


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
