import psycopg
import pytest
from fastapi.testclient import TestClient

from dev.app import DEV_JWT_SECRET
from dev.database import DatabaseSetupError, get_database_url, prepare_database
from dev.mailer import ConsoleMailer
from tests.feed.mock_youtube import MockYouTube
from underhook.app import create_app
from underhook.database import Base
from underhook.settings import Settings


@pytest.fixture(scope="session")
def migrated_database_url():
    database_url = get_database_url("_test")
    try:
        prepare_database(database_url, recreate=True)
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)
    return database_url


@pytest.fixture
def database_url(migrated_database_url):
    """The URL of the test database, with every table empty."""
    with psycopg.connect(migrated_database_url) as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(f'DELETE FROM "{table.name}"')
    return migrated_database_url


@pytest.fixture
def unreachable_database_url(free_tcp_port):
    return f"postgresql://127.0.0.1:{free_tcp_port}/underhook"


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        feed_refresh_enabled=False,
        jwt_secret=DEV_JWT_SECRET,
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def youtube():
    return MockYouTube()


@pytest.fixture
def app(settings, youtube):
    return create_app(settings, youtube.create_source(), ConsoleMailer())


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client
