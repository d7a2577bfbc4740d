import pytest


def test_health_returns_200_when_postgresql_answers(client):
    assert client.get("/health").status_code == 200


class TestUnreachableDatabase:
    @pytest.fixture
    def database_url(self, free_tcp_port):
        return f"postgresql://127.0.0.1:{free_tcp_port}/underhook"

    def test_health_returns_503(self, client):
        assert client.get("/health").status_code == 503
