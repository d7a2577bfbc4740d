import pytest

pytestmark = pytest.mark.parametrize("path", ["/health", "/feed?section=bjj", "/channels"])


class TestUnreachableDatabase:
    @pytest.fixture
    def database_url(self, unreachable_database_url):
        return unreachable_database_url

    def test_request_returns_503(self, client, path):
        assert client.get(path).status_code == 503


def test_server_reconnects_after_postgresql_closes_its_connections(client, database, path):
    client.get(path)
    database.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
    )

    assert [client.get(path).status_code for _ in range(2)] == [503, 200]
