from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.builders import build_records
from tests.device import get_error
from tests.waiting import wait_for_blocked_queries
from underhook.database import POOL_SIZE

READ_PATHS = ["/health", "/feed?section=bjj", "/channels"]


def terminate_connections(database, excluded_pid=0):
    database.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND usename = user"
        " AND pid NOT IN (pg_backend_pid(), %s)",
        [excluded_pid],
    )


class TestUnreachableDatabase:
    @pytest.fixture
    def database_url(self, unreachable_database_url):
        return unreachable_database_url

    @pytest.mark.parametrize("path", READ_PATHS)
    def test_request_returns_503(self, client, path):
        assert client.get(path).status_code == 503


@pytest.mark.parametrize("path", READ_PATHS)
def test_first_read_succeeds_after_idle_connections_close(client, database, path):
    client.get(path)
    terminate_connections(database)

    assert client.get(path).status_code == 200


def test_first_sync_succeeds_after_idle_connections_close(device, database):
    device.sync_records()
    terminate_connections(database)

    assert device.request_sync().status_code == 200


class TestConnectionsClosedUnderLoad:
    ACKNOWLEDGED_RECORDS = build_records(3, "acknowledged")
    INTERRUPTED_RECORDS = build_records(POOL_SIZE, "interrupted")

    @pytest.fixture(autouse=True)
    def responses(self, device, database, database_url):
        """The responses to the syncs that occupied the whole pool when its connections closed."""
        device.sync_records(*self.ACKNOWLEDGED_RECORDS)
        with (
            ThreadPoolExecutor(POOL_SIZE) as executor,
            psycopg.connect(database_url) as transaction,
        ):
            transaction.execute("LOCK TABLE account IN SHARE MODE")
            responses = executor.map(device.request_sync, self.INTERRUPTED_RECORDS)
            wait_for_blocked_queries(database, POOL_SIZE)
            terminate_connections(database, excluded_pid=transaction.info.backend_pid)
            return list(responses)

    def test_every_interrupted_sync_returns_503(self, responses):
        assert set(map(get_error, responses)) == {(503, "database_unavailable")}

    def test_no_record_is_lost_after_a_retry(self, device):
        device.sync_records(*self.INTERRUPTED_RECORDS)

        assert device.restore_records() == self.ACKNOWLEDGED_RECORDS + self.INTERRUPTED_RECORDS
