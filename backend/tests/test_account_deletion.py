from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import psycopg
import pytest

from tests.builders import OTHER_PHOTO_KEY, PHOTO_KEY, build_image, build_record
from tests.device import OTHER_EMAIL, get_error
from tests.waiting import wait_for_blocked_queries
from underhook.database import Base


def store_entry_with_photo(device):
    device.sync_records(build_record())
    device.upload_photo(PHOTO_KEY, build_image()).raise_for_status()


@pytest.fixture
def device(device):
    store_entry_with_photo(device)
    return device


def test_deletion_leaves_only_hashed_code_requests_and_sessions(device, database):
    assert device.delete_account().status_code == 204

    nonempty_tables = [
        name for name in Base.metadata.tables if database.execute(f"SELECT FROM {name}").rowcount
    ]
    assert sorted(nonempty_tables) == ["code_request", "session"]


def test_deletion_unlinks_the_sessions_from_the_account(device, database):
    device.delete_account()

    assert database.execute("SELECT account_id FROM session").fetchall() == [(None,)]


def test_deletion_removes_the_media_directory(device, media_directory):
    device.delete_account()

    assert list(media_directory.iterdir()) == []


def test_deletion_invalidates_every_token(device, sign_in):
    sign_in().delete_account()

    assert get_error(device.request_sync()) == (401, "account_deleted")


def test_repeated_deletion_reports_the_deleted_account(device):
    device.delete_account()

    assert get_error(device.delete_account()) == (401, "account_deleted")


def test_token_does_not_open_a_new_account_with_the_same_email(device, sign_in):
    device.delete_account()
    sign_in()

    assert get_error(device.request_sync()) == (401, "account_deleted")


def test_deletion_keeps_other_accounts(device, sign_in):
    other_user = sign_in(OTHER_EMAIL)
    store_entry_with_photo(other_user)

    other_user.delete_account()

    assert device.restore_records() == [build_record()]
    assert device.download_photo(PHOTO_KEY).content == build_image()


def test_next_sign_in_starts_an_empty_account(device, sign_in):
    device.delete_account()

    assert sign_in().restore_records() == []


def test_cleanup_finishes_a_failed_file_deletion(device, run_cleanup, list_media_files):
    with patch("shutil.rmtree", side_effect=OSError("Input/output error")):
        device.delete_account().raise_for_status()

    run_cleanup()

    assert list_media_files() == []


def test_upload_that_overlaps_the_deletion_writes_no_file(
    device, database, database_url, list_media_files
):
    with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as transaction:
        transaction.execute("DELETE FROM account")
        upload = executor.submit(device.upload_photo, OTHER_PHOTO_KEY, build_image())
        wait_for_blocked_queries(database, 1)

    assert get_error(upload.result()) == (401, "account_deleted")
    assert list_media_files() == [f"{PHOTO_KEY}.jpg"]
