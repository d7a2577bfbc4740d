def test_health_returns_200_when_postgresql_answers(client):
    assert client.get("/health").status_code == 200
