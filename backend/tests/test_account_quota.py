from datetime import timedelta

import pytest

from tests.builders import (
    LATER,
    OTHER_PHOTO_KEY,
    PHOTO_KEY,
    build_deletion,
    build_image,
    build_record,
    build_records,
)
from tests.device import get_error
from underhook.account.quota import Quota

# One fits the quota, and two do not.
LARGE_PHOTO = build_image().ljust(6_000, b"\0")


@pytest.fixture
def quota():
    return Quota(max_record_count=2, max_stored_bytes=10_000)


def get_rejections(body):
    return [(record["id"], record["code"]) for record in body["rejectedRecords"]]


def test_only_the_records_past_the_count_limit_are_rejected(device):
    records = build_records(3)

    body = device.sync_records(*records)

    assert get_rejections(body) == [("record-2", "account_full")]
    assert body["records"] == records[:2]


def test_full_account_accepts_an_edit(device):
    device.sync_records(*build_records(2))
    edit = build_record("record-0", LATER, notes="Edited")

    assert device.sync_records(edit)["records"] == [edit]


def test_deletion_frees_a_record(device):
    records = build_records(3)
    device.sync_records(*records[:2])
    device.sync_records(build_deletion(records[0]))

    assert device.sync_records(records[2])["records"] == [records[2]]


def test_account_over_a_lowered_quota_accepts_a_deletion(app, device):
    records = build_records(2)
    device.sync_records(*records)
    app.state.quota = Quota(max_record_count=0, max_stored_bytes=0)

    assert get_rejections(device.sync_records(build_deletion(records[0]))) == []


def test_tombstones_count_against_the_byte_limit(device):
    body = device.sync_records(*map(build_deletion, build_records(100)))

    assert ("record-99", "account_full") in get_rejections(body)


def test_records_and_photos_share_the_byte_limit(device):
    device.upload_photo(PHOTO_KEY, LARGE_PHOTO)

    body = device.sync_records(build_record("long", notes="x" * 5000), build_record("short"))

    assert get_rejections(body) == [("long", "account_full")]


def test_photo_past_the_byte_limit_is_refused(device, list_media_files):
    device.upload_photo(PHOTO_KEY, LARGE_PHOTO)

    assert get_error(device.upload_photo(OTHER_PHOTO_KEY, LARGE_PHOTO)) == (507, "account_full")
    assert list_media_files() == [f"{PHOTO_KEY}.jpg"]


def test_repeated_upload_counts_once(device):
    device.upload_photo(PHOTO_KEY, LARGE_PHOTO)

    assert device.upload_photo(PHOTO_KEY, LARGE_PHOTO).status_code == 204


def test_cleanup_frees_the_bytes_of_an_unused_photo(device, run_cleanup, advance_clock):
    device.upload_photo(PHOTO_KEY, LARGE_PHOTO)
    run_cleanup()
    advance_clock(timedelta(days=31))

    run_cleanup()

    assert device.upload_photo(OTHER_PHOTO_KEY, LARGE_PHOTO).status_code == 204
