import pytest
from fastapi.testclient import TestClient

from dev.app import DevFeedSettings, create_dev_app
from tests.device import EMAIL, Device, request_code, verify_code


@pytest.fixture
def start_dev_app(database_url, media_directory):
    def start_dev_app(client_host="127.0.0.1"):
        feed_settings = DevFeedSettings(dev_video_source="fixture")
        app = create_dev_app(database_url, feed_settings, media_directory)
        return TestClient(app, client=(client_host, 1))

    return start_dev_app


def request_last_code(client):
    request_code(client)
    return client.get("/dev/sign-in-code", params={"email": EMAIL.upper()})


def test_loopback_client_gets_the_printed_code(start_dev_app, capsys):
    with start_dev_app() as client:
        code = request_last_code(client).json()["code"]

    assert capsys.readouterr().out == f"Sign-in code for {EMAIL}: {code}\n"


def test_client_on_the_network_does_not_get_the_code(start_dev_app):
    with start_dev_app("192.0.2.1") as client:
        assert request_last_code(client).status_code == 404


def test_production_app_does_not_serve_codes(app):
    with TestClient(app, client=("127.0.0.1", 1)) as client:
        assert request_last_code(client).status_code == 404


def test_dev_app_raises_the_rate_limits(start_dev_app):
    with start_dev_app() as client:
        assert {request_code(client).status_code for _ in range(11)} == {202}


def test_token_stays_valid_after_a_restart(start_dev_app):
    with start_dev_app() as client:
        token = verify_code(client, request_last_code(client).json()["code"]).json()["token"]

    with start_dev_app() as client:
        assert Device(client, token).request_sync().status_code == 200
