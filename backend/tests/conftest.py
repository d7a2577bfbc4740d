import asyncio
import gc
from contextlib import ExitStack
from datetime import UTC, datetime

import httpx2
import psycopg
import pytest
from fastapi.testclient import TestClient

from dev.app import DEV_JWT_SECRET
from dev.database import DatabaseSetupError, get_database_url, prepare_database
from dev.server_process import run_server
from tests.device import EMAIL, Device, request_code, verify_code
from tests.fake_mailer import FakeMailer
from tests.feed.mock_youtube import MockYouTube
from tests.waiting import TIMEOUT_SEC
from underhook import cleanup
from underhook.account.quota import DEFAULT_QUOTA
from underhook.app import create_app
from underhook.database import Base, create_database_engine
from underhook.media.storage import MediaStorage
from underhook.settings import Settings

TEST_DATABASE_URL = get_database_url("_test")


def pytest_collection_finish():
    # Each test builds an app, and the garbage collections that follow would rescan every import.
    gc.freeze()


@pytest.fixture(scope="session")
def migrated_database_url():
    try:
        prepare_database(TEST_DATABASE_URL, recreate=True)
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)
    return TEST_DATABASE_URL


@pytest.fixture(scope="session")
def database(migrated_database_url):
    with psycopg.connect(migrated_database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def database_url(migrated_database_url, database):
    """The URL of the test database, with every table empty."""
    for table in reversed(Base.metadata.sorted_tables):
        database.execute(f'DELETE FROM "{table.name}"')
    return migrated_database_url


@pytest.fixture
def unreachable_database_url(free_tcp_port):
    return f"postgresql://127.0.0.1:{free_tcp_port}/underhook"


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def list_media_files(media_directory):
    return lambda: sorted(path.name for path in media_directory.rglob("*") if path.is_file())


@pytest.fixture
def settings(database_url, media_directory):
    return Settings(
        database_url=database_url,
        feed_refresh_enabled=False,
        jwt_secret=DEV_JWT_SECRET,
        media_directory=media_directory,
    )


@pytest.fixture
def youtube():
    return MockYouTube()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def quota():
    return DEFAULT_QUOTA


@pytest.fixture
def app(settings, youtube, mailer, quota):
    return create_app(settings, youtube.create_source(), mailer, quota=quota)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def sign_in(client, mailer):
    def sign_in(email=EMAIL):
        request_code(client, email).raise_for_status()
        response = verify_code(client, mailer.last_code, email).raise_for_status()
        return Device(client, response.json()["token"])

    return sign_in


@pytest.fixture
def device(sign_in):
    return sign_in()


@pytest.fixture
def start_server(database_url, media_directory):
    """A function that starts a server process and returns it with an HTTP client for it."""
    with ExitStack() as stack:

        def start_server(app_path="underhook.main:app"):
            server = stack.enter_context(run_server(app_path, database_url, media_directory))
            client = httpx2.Client(base_url=server.url, timeout=TIMEOUT_SEC, trust_env=False)
            return server, stack.enter_context(client)

        yield start_server


@pytest.fixture
def run_cleanup(database_url, media_directory):
    engine = create_database_engine(database_url)
    with asyncio.Runner() as runner:
        yield lambda: runner.run(cleanup.run_cleanup(engine, MediaStorage(media_directory)))
        runner.run(engine.dispose())


@pytest.fixture
def advance_clock(time_machine):
    return lambda interval: time_machine.move_to(datetime.now(UTC) + interval)
