from concurrent.futures import ThreadPoolExecutor

from tests.builders import build_record, build_records

DEVICE_COUNT = 5
BATCH_COUNT = 8
BATCH_SIZE = 3


def test_concurrent_syncs_skip_no_revision(sign_in, database):
    devices = [sign_in() for _ in range(DEVICE_COUNT)]

    def upload_batches(device_index):
        batches = [
            build_records(BATCH_SIZE, f"{device_index}-{index}") for index in range(BATCH_COUNT)
        ]
        pages = [devices[device_index].sync_records(*batch) for batch in batches]
        return [record for page in pages for record in page["records"]]

    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        received_by_device = list(executor.map(upload_batches, range(DEVICE_COUNT)))

    revisions = [revision for (revision,) in database.execute("SELECT revision FROM record")]
    assert sorted(revisions) == list(range(1, DEVICE_COUNT * BATCH_COUNT * BATCH_SIZE + 1))
    for device, received_records in zip(devices, received_by_device, strict=True):
        assert received_records + device.sync_records()["records"] == device.restore_records()


def test_concurrent_edits_keep_the_greatest_updated_at(device):
    versions = [
        build_record(updated_at=f"2027-01-04T10:00:00.{999 - index}Z") for index in range(16)
    ]

    with ThreadPoolExecutor(len(versions)) as executor:
        statuses = {
            response.status_code for response in executor.map(device.request_sync, versions)
        }

    assert statuses == {200}
    assert device.restore_records() == [versions[0]]
