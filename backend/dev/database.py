"""Creates and migrates the databases of the dev server, the tests and the benchmarks."""

from pathlib import Path
from urllib.parse import urlsplit

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict
from pydantic_settings import SettingsConfigDict
from sqlalchemy.exc import DBAPIError

from underhook.database import CONNECT_TIMEOUT_SEC
from underhook.migrate import upgrade_database
from underhook.settings import DatabaseUrl, EnvironmentSettings, load_settings_or_exit

BACKEND_DIRECTORY = Path(__file__).resolve().parent.parent
DEFAULT_DATABASE_NAME = "underhook"


class DevDatabaseSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_file=BACKEND_DIRECTORY.parent / ".env", extra="ignore")

    database_url: DatabaseUrl = f"postgresql://localhost:5432/{DEFAULT_DATABASE_NAME}"


class DatabaseSetupError(Exception):
    """PostgreSQL is unreachable or refuses the role. The message is a single line."""


def get_database_url(suffix: str = "") -> str:
    """Return DATABASE_URL with `suffix` appended to the database name."""
    url = urlsplit(load_settings_or_exit(DevDatabaseSettings).database_url, allow_fragments=False)
    name = url.path.removeprefix("/") or DEFAULT_DATABASE_NAME
    # geturl() would drop the "//" of a URL without a host.
    return f"{url.scheme}://{url.netloc}/{name}{suffix}?{url.query}".removesuffix("?")


def prepare_database(database_url: str, *, recreate: bool = False) -> None:
    """Create the database if it is missing and migrate it. `recreate` drops it first."""
    try:
        create_database(database_url, recreate=recreate)
        upgrade_database(database_url, str(BACKEND_DIRECTORY / "migrations"))
    except (psycopg.Error, DBAPIError) as error:
        cause = str(error).splitlines()[0]
        raise DatabaseSetupError(
            f"Cannot use PostgreSQL ({cause}). Check DATABASE_URL in the environment or .env."
        ) from error


def create_database(database_url: str, *, recreate: bool) -> None:
    name = str(conninfo_to_dict(database_url)["dbname"])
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
