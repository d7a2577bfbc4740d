"""Every release must restore, migrate and serve the dumps of all earlier ones.

Each directory in dumps/ is named for the release that wrote it and is never edited. It has the SQL
of `pg_dump --no-owner --no-privileges --no-comments --column-inserts` without psql commands, the
media directory, and the values that the API must return.
"""

import json
import shutil
from datetime import datetime
from pathlib import Path

import psycopg
import pytest
from pydantic import SecretStr

from dev.database import create_database, get_database_url, prepare_database
from tests.builders import build_record
from tests.device import Device, get_error, request_code, verify_code
from tests.feed.requests import fetch_video_ids
from underhook.sync.records import SyncRecord

DUMP_DIRECTORIES = [path.parent for path in Path(__file__).parent.glob("dumps/*/database.sql")]


@pytest.fixture(scope="module", params=DUMP_DIRECTORIES, ids=lambda directory: directory.name)
def dump_directory(request):
    return request.param


@pytest.fixture
def expected(dump_directory):
    return json.loads((dump_directory / "expected.json").read_bytes())


@pytest.fixture
def restored_database_url(dump_directory):
    database_url = get_database_url("_dump_test")
    create_database(database_url, recreate=True)
    with psycopg.connect(database_url) as connection:
        connection.execute((dump_directory / "database.sql").read_bytes())
    return database_url


@pytest.fixture
def database_url(restored_database_url):
    prepare_database(restored_database_url)
    return restored_database_url


@pytest.fixture
def media_directory(media_directory, dump_directory):
    return shutil.copytree(dump_directory / "media", media_directory)


@pytest.fixture
def settings(settings, expected, time_machine):
    time_machine.move_to(datetime.fromisoformat(expected["dumpedAt"]))
    return settings.model_copy(update={"jwt_secret": SecretStr(expected["jwtSecret"])})


def test_new_device_gets_the_account_with_its_records_and_photo(
    client, mailer, expected, dump_directory
):
    [photo_path] = dump_directory.rglob("*.jpg")
    request_code(client, expected["email"])

    session = verify_code(client, mailer.last_code, expected["email"]).json()

    device = Device(client, session["token"])
    assert session["userId"] == expected["userId"]
    assert device.restore_records() == expected["records"]
    assert device.download_photo(photo_path.stem).content == photo_path.read_bytes()


def test_signed_in_device_continues_from_its_cursor(client, expected):
    device = Device(client, expected["token"])
    device.cursor = expected["cursor"]

    assert device.sync_records(build_record("new"))["records"] == [build_record("new")]


def test_records_of_the_release_still_match_the_schema(expected):
    records = [SyncRecord.model_validate(record) for record in expected["records"]]

    assert [record.model_dump(by_alias=True, exclude_unset=True) for record in records] == expected[
        "records"
    ]


def test_token_of_the_release_reports_a_deleted_account(client, expected):
    device = Device(client, expected["token"])
    device.delete_account()

    assert get_error(device.request_sync()) == (401, "account_deleted")


class TestVideoOfRelease10:
    @pytest.fixture
    def dump_directory(self):
        return Path(__file__).parent / "dumps" / "1.0.0"

    @pytest.fixture
    def restored_database_url(self, restored_database_url):
        with psycopg.connect(restored_database_url) as connection:
            connection.execute("""
                INSERT INTO channel (id, name, section, active) VALUES ('c', 'No-Gi', 'bjj', true);
                INSERT INTO video (id, channel_id, section, published_at, description,
                                   thumbnail_url, title, search_title, search_channel_name)
                VALUES ('a', 'c', 'bjj', now(), '', '', 'D''Arce', 'd''arce', 'no-gi')
            """)
        return restored_database_url

    def test_search_ignores_its_punctuation(self, client):
        assert fetch_video_ids(client, q="darce nogi") == ["a"]
