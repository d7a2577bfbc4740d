"""Creates and migrates the databases of the dev server, the tests and the benchmarks."""

from pathlib import Path

import psycopg
from psycopg import sql
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from underhook.database import CONNECT_TIMEOUT_SEC
from underhook.migrate import upgrade_database

BACKEND_DIRECTORY = Path(__file__).resolve().parent.parent


class DevDatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=BACKEND_DIRECTORY.parent / ".env", extra="ignore")

    database_url: str = "postgresql://localhost:5432/underhook"


class DatabaseSetupError(Exception):
    """PostgreSQL is unreachable or refuses the role. The message is a single line."""


def get_database_url(suffix: str = "") -> str:
    """Return DATABASE_URL with `suffix` appended to the database name."""
    url = make_url(DevDatabaseSettings().database_url)
    return url.set(database=f"{url.database}{suffix}").render_as_string(hide_password=False)


def prepare_database(database_url: str, *, recreate: bool = False) -> None:
    """Create the database if it is missing and migrate it. `recreate` drops it first."""
    try:
        create_database(database_url, recreate=recreate)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise DatabaseSetupError(
            f"Cannot use PostgreSQL ({cause}). Check DATABASE_URL in the environment or .env."
        ) from error
    upgrade_database(database_url, str(BACKEND_DIRECTORY / "migrations"))


def create_database(database_url: str, *, recreate: bool) -> None:
    name = str(make_url(database_url).database)
    identifier = sql.Identifier(name)
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SEC
    ) as connection:
        if recreate:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(
                sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'").format(identifier)
            )
