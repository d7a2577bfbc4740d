import signal
from concurrent.futures import ThreadPoolExecutor

import httpx2
import psycopg
import pytest

from tests.builders import PHOTO_KEY, build_image, build_records
from tests.device import Device
from tests.waiting import wait_for_blocked_queries

PHOTO = build_image().ljust(1_500_000)


class TestKillDuringSync:
    ACKNOWLEDGED_RECORDS = build_records(3, "acknowledged")
    INTERRUPTED_RECORDS = build_records(3, "interrupted")

    @pytest.fixture(autouse=True)
    def kill_server(self, device, start_server, database, database_url):
        server, http_client = start_server()
        remote_device = Device(http_client, device.token)
        remote_device.sync_records(*self.ACKNOWLEDGED_RECORDS)
        with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as transaction:
            # Blocks the sync between the writes of its records and of the account's revision.
            transaction.execute("LOCK TABLE account IN SHARE MODE")
            request = executor.submit(remote_device.sync_records, *self.INTERRUPTED_RECORDS)
            wait_for_blocked_queries(database, 1)
            server.process.kill()
            server.process.wait()
        assert isinstance(request.exception(), httpx2.TransportError)

    def test_only_the_acknowledged_records_are_stored(self, device):
        assert device.restore_records() == self.ACKNOWLEDGED_RECORDS

    def test_retry_stores_the_interrupted_records(self, device):
        device.sync_records(*self.INTERRUPTED_RECORDS)

        assert device.restore_records() == self.ACKNOWLEDGED_RECORDS + self.INTERRUPTED_RECORDS


def test_kill_while_receiving_an_upload_leaves_no_file(device, start_server, list_media_files):
    server, http_client = start_server()
    request = http_client.build_request(
        "PUT", f"/media/{PHOTO_KEY}", files={"file": PHOTO}, headers=device.headers
    )
    body = request.read()

    def generate_chunks():
        yield body[:-100]
        server.process.kill()
        server.process.wait()
        yield body[-100:]

    with pytest.raises(httpx2.TransportError):
        http_client.put(request.url, content=generate_chunks(), headers=request.headers)

    assert list_media_files() == []


class TestKillWhileWritingAnUpload:
    @pytest.fixture(autouse=True)
    def crash_server(self, device, start_server):
        server, http_client = start_server("tests.faults.crashing_app:app")
        with pytest.raises(httpx2.TransportError):
            Device(http_client, device.token).upload_photo(PHOTO_KEY, PHOTO)
        assert server.process.wait() == -signal.SIGKILL

    def test_partial_photo_is_not_served(self, device):
        assert device.download_photo(PHOTO_KEY).status_code == 404

    def test_retry_replaces_the_temporary_file(self, device, list_media_files):
        device.upload_photo(PHOTO_KEY, PHOTO)

        assert device.download_photo(PHOTO_KEY).content == PHOTO
        assert list_media_files() == [f"{PHOTO_KEY}.jpg"]

    def test_cleanup_removes_the_temporary_file(self, run_cleanup, list_media_files):
        run_cleanup()

        assert list_media_files() == []
