from datetime import timedelta

import pytest

from tests.builders import (
    EARLIER,
    LATER,
    OTHER_PHOTO_KEY,
    PHOTO_KEY,
    build_deletion,
    build_image,
    build_record,
)
from tests.device import OTHER_EMAIL
from tests.waiting import wait_until

PHOTO_FILE = f"{PHOTO_KEY}.jpg"


@pytest.fixture(autouse=True)
def device(device):
    device.upload_photo(PHOTO_KEY, build_image()).raise_for_status()
    return device


@pytest.fixture
def run_cleanups(run_cleanup, advance_clock):
    """A function that runs a cleanup now and another `day_count` days later."""

    def run_cleanups(day_count):
        run_cleanup()
        advance_clock(timedelta(days=day_count))
        run_cleanup()

    return run_cleanups


@pytest.mark.parametrize("image_key", [PHOTO_KEY, PHOTO_KEY.upper()])
def test_photo_of_a_record_is_kept(device, run_cleanups, list_media_files, image_key):
    device.sync_records(build_record(imageKey=image_key), build_record("plain", imageKey=None))

    run_cleanups(100)

    assert list_media_files() == [PHOTO_FILE]


@pytest.mark.parametrize(("day_count", "expected_files"), [(29, [PHOTO_FILE]), (30, [])])
def test_unused_photo_is_kept_for_30_days(
    run_cleanups, list_media_files, day_count, expected_files
):
    run_cleanups(day_count)

    assert list_media_files() == expected_files


@pytest.mark.parametrize(
    "change",
    [build_deletion(build_record()), build_record(updated_at=LATER, imageKey=OTHER_PHOTO_KEY)],
)
def test_photo_of_a_deleted_or_edited_record_is_removed(
    device, run_cleanups, list_media_files, change
):
    device.sync_records(build_record())
    device.sync_records(change)

    run_cleanups(30)

    assert list_media_files() == []


def test_retention_restarts_when_a_photo_is_used_again(device, run_cleanups, list_media_files):
    run_cleanups(20)
    device.sync_records(build_record(updated_at=EARLIER))
    run_cleanups(20)
    device.sync_records(build_deletion(build_record()))

    run_cleanups(20)

    assert list_media_files() == [PHOTO_FILE]


def test_record_of_another_account_does_not_keep_a_photo(sign_in, run_cleanups, list_media_files):
    sign_in(OTHER_EMAIL).sync_records(build_record())

    run_cleanups(30)

    assert list_media_files() == []


class TestPhotoNewerThanRestoredDatabase:
    @pytest.fixture(autouse=True)
    def restore_database(self, device, database):
        database.execute("DELETE FROM media_file")
        database.execute("UPDATE account SET stored_bytes = 0")

    def test_it_is_kept_for_a_record_that_arrives_later(
        self, device, run_cleanups, list_media_files
    ):
        run_cleanups(29)
        device.sync_records(build_record())

        run_cleanups(100)

        assert list_media_files() == [PHOTO_FILE]

    def test_it_is_removed_after_30_days_without_a_record(self, run_cleanups, list_media_files):
        run_cleanups(30)

        assert list_media_files() == []

    def test_it_counts_once_against_the_quota(self, run_cleanups, database):
        run_cleanups(1)

        [(stored_bytes,)] = database.execute("SELECT stored_bytes FROM account")
        assert stored_bytes == len(build_image())


def test_empty_database_deletes_no_photo(database, run_cleanups, list_media_files):
    database.execute("DELETE FROM account")

    run_cleanups(100)

    assert list_media_files() == [PHOTO_FILE]


class TestSchedule:
    @pytest.fixture
    def app(self, app, monkeypatch):
        monkeypatch.setattr("underhook.cleanup.CLEANUP_INTERVAL_SEC", 0.1)
        monkeypatch.setattr("underhook.media.cleanup.UNUSED_FILE_RETENTION", timedelta())
        return app

    def test_running_server_removes_unused_photos(self, database, list_media_files):
        database.execute("UPDATE account SET next_cleanup_at = now()")

        assert wait_until(lambda: list_media_files() == [])
