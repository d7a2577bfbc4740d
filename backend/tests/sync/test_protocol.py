import asyncio

import pytest

from tests.builders import (
    EARLIER,
    LATER,
    SAMPLE_DATA,
    UPDATED_AT,
    build_deletion,
    build_record,
    build_records,
)
from tests.device import get_error
from underhook.sync.command import invalidate_cursors


def test_empty_account_has_nothing_to_return(device):
    expected = {"cursor": 0, "records": [], "rejectedRecords": [], "hasMore": False}

    assert device.sync_records() == expected


def test_new_device_restores_every_entity_even_with_equal_ids(device, sign_in):
    records = [build_record("slot-1:2027-01-10", entity=entity) for entity in SAMPLE_DATA]
    device.sync_records(*records)

    assert sign_in().restore_records() == records


def test_only_changes_after_the_cursor_are_returned(device, sign_in):
    device.sync_records(build_record("received"))
    sign_in().sync_records(build_record("new"))

    assert device.sync_records()["records"] == [build_record("new")]


def test_late_upload_of_an_old_edit_reaches_a_device_that_synced_meanwhile(device, sign_in):
    device.sync_records(build_record("online", LATER))
    offline_edit = build_record("offline", EARLIER)

    sign_in().sync_records(offline_edit)

    assert device.sync_records()["records"] == [offline_edit]


def test_later_version_replaces_the_stored_one(device):
    device.sync_records(build_record())
    edit = build_record(updated_at=LATER, notes="Edited")

    device.sync_records(edit)

    assert device.restore_records() == [edit]


@pytest.mark.parametrize("updated_at", [EARLIER, UPDATED_AT])
def test_version_that_is_not_later_is_answered_with_the_stored_one(device, updated_at):
    first_response = device.sync_records(build_record())

    assert device.sync_records(build_record(updated_at=updated_at, notes="Stale")) == first_response


def test_retry_after_a_lost_response_gets_the_same_response(device):
    records = build_records(3)

    assert device.request_sync(*records).json() == device.sync_records(*records)


@pytest.mark.parametrize(
    "timestamps", [(LATER, EARLIER), (EARLIER, LATER), (UPDATED_AT, EARLIER, LATER)]
)
def test_latest_of_several_versions_in_one_request_wins(device, timestamps):
    body = device.sync_records(*(build_record(updated_at=timestamp) for timestamp in timestamps))

    assert body["records"] == [build_record(updated_at=LATER)]


def test_deletion_is_kept_as_a_tombstone_without_data(device, database):
    deletion = build_deletion(build_record())
    device.sync_records(build_record())

    device.sync_records(deletion)

    assert device.restore_records() == [deletion]
    assert database.execute("SELECT data IS NULL FROM record").fetchall() == [(True,)]


def test_deletion_wins_over_an_earlier_edit_that_arrives_after_it(device):
    deletion = build_deletion(build_record())
    device.sync_records(deletion)

    assert device.sync_records(build_record())["records"] == [deletion]


def test_later_edit_restores_a_deleted_record(device):
    device.sync_records(build_deletion(build_record(), EARLIER))

    device.sync_records(build_record())

    assert device.restore_records() == [build_record()]


@pytest.mark.parametrize(
    ("extra_count", "expected_pages"),
    [(0, [(500, False), (0, False)]), (1, [(500, True), (1, False)])],
)
def test_page_holds_500_records(device, extra_count, expected_pages):
    device.request_sync(*build_records(500))
    device.request_sync(*build_records(extra_count, "extra"))

    pages = [device.sync_records() for _ in range(2)]

    assert [(len(page["records"]), page["hasMore"]) for page in pages] == expected_pages


def test_request_with_more_than_500_records_stores_nothing(device):
    assert get_error(device.request_sync(*build_records(501))) == (422, "invalid_request")
    assert device.restore_records() == []


def test_cursor_above_the_revision_is_a_conflict_and_stores_nothing(device):
    device.cursor = 1

    assert get_error(device.request_sync(*build_records(2))) == (409, "cursor_conflict")
    assert device.restore_records() == []


def test_invalidated_cursor_stays_a_conflict_after_another_device_writes(
    device, sign_in, database_url
):
    device.sync_records(build_record())

    asyncio.run(invalidate_cursors(database_url))
    sign_in().sync_records(*build_records(5))

    assert get_error(device.request_sync()) == (409, "cursor_conflict")


def test_sync_continues_from_cursor_0_after_an_invalidation(device, database_url):
    device.sync_records(build_record())

    asyncio.run(invalidate_cursors(database_url))

    assert device.restore_records() == [build_record()]
    assert device.sync_records(build_record("new"))["records"] == [build_record("new")]
