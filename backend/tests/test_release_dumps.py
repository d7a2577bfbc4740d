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
from tests.device import Device, request_code, verify_code
from underhook.sync.records import SyncRecord

DUMP_DIRECTORIES = [path.parent for path in Path(__file__).parent.glob("dumps/*/database.sql")]


@pytest.fixture(scope="module", params=DUMP_DIRECTORIES, ids=lambda directory: directory.name)
def dump_directory(request):
    return request.param


@pytest.fixture(scope="module")
def expected(dump_directory):
    return json.loads((dump_directory / "expected.json").read_bytes())


@pytest.fixture
def database_url(dump_directory):
    database_url = get_database_url("_dump_test")
    create_database(database_url, recreate=True)
    with psycopg.connect(database_url) as connection:
        connection.execute((dump_directory / "database.sql").read_bytes())
    prepare_database(database_url)
    return database_url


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
