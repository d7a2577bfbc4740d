import pytest

from tests.builders import EARLIER, build_deletion, build_record

# 15 kB each, and 2.25 MB in all.
LONG_RECORDS = [build_record(f"record-{index}", notes="柔" * 5000) for index in range(150)]
STALE_DELETIONS = [build_deletion(record, EARLIER) for record in LONG_RECORDS]


@pytest.fixture
def device(device):
    """A device that has received LONG_RECORDS."""
    device.sync_records(*LONG_RECORDS[:75])
    device.sync_records(*LONG_RECORDS[75:])
    device.restore_records()
    return device


def test_page_of_long_records_is_about_1_mb(device):
    device.cursor = 0

    assert len(device.request_sync().content) == pytest.approx(1_000_000, rel=0.03)


def test_pages_return_every_long_record_once(device):
    assert device.restore_records() == LONG_RECORDS


def test_response_to_stale_versions_is_about_1_mb(device):
    assert len(device.request_sync(*STALE_DELETIONS).content) == pytest.approx(1_000_000, rel=0.03)


def test_stored_versions_past_the_limit_arrive_in_later_pages(device):
    pages = [device.sync_records(*STALE_DELETIONS)]
    while pages[-1]["hasMore"]:
        pages.append(device.sync_records())

    records_by_id = {record["id"]: record for page in pages for record in page["records"]}
    assert records_by_id == {record["id"]: record for record in LONG_RECORDS}
