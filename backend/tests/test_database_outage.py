import pytest

READ_PATHS = ["/feed?section=bjj", "/channels"]


def terminate_connections(database):
    database.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
    )


class TestUnreachableDatabase:
    @pytest.fixture
    def database_url(self, unreachable_database_url):
        return unreachable_database_url

    @pytest.mark.parametrize("path", ["/health", *READ_PATHS])
    def test_request_returns_503(self, client, path):
        assert client.get(path).status_code == 503


@pytest.mark.parametrize("path", READ_PATHS)
def test_server_reconnects_after_postgresql_closes_its_connections(client, database, path):
    client.get(path)
    terminate_connections(database)

    assert [client.get(path).status_code for _ in range(2)] == [503, 200]


def test_health_does_not_report_a_closed_connection_as_an_outage(client, database):
    client.get("/health")
    terminate_connections(database)

    assert client.get("/health").status_code == 200
