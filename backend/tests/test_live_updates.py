import json
from contextlib import ExitStack

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.server_process import HOST, run_server
from tests.builders import build_record
from tests.device import OTHER_EMAIL, Device
from tests.waiting import TIMEOUT_SEC, find_listener_pids, wait_for_listeners
from underhook.database import create_database_engine

RECORDS_CHANGED = {"type": "records_changed"}
SILENCE_TIMEOUT_SEC = 0.3


@pytest.fixture(scope="module")
def websocket_server(migrated_database_url, tmp_path_factory):
    """A server process that holds the WebSockets. HTTP requests go to another server."""
    media_directory = tmp_path_factory.mktemp("media")
    with run_server("underhook.main:app", migrated_database_url, media_directory) as server:
        yield server


@pytest.fixture
def open_websocket(websocket_server, client, database):
    wait_for_listeners(database, 2)
    url = f"ws://{HOST}:{websocket_server.port}/ws"
    with ExitStack() as stack:
        yield lambda: stack.enter_context(connect(url, proxy=None))


@pytest.fixture
def websocket(open_websocket, device):
    """The WebSocket of `device`, after the update that follows authentication."""
    websocket = open_websocket()
    websocket.send(json.dumps({"token": device.token}))
    assert receive_message(websocket) == RECORDS_CHANGED
    return websocket


def receive_message(websocket):
    return json.loads(websocket.recv(TIMEOUT_SEC))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as error_info:
        receive_message(websocket)
    return error_info.value.rcvd.code


def assert_no_message(websocket):
    with pytest.raises(TimeoutError):
        websocket.recv(SILENCE_TIMEOUT_SEC)


def terminate_listeners(database):
    for pid in find_listener_pids(database):
        database.execute("SELECT pg_terminate_backend(%s, 5000)", [pid])


def test_update_and_sign_out_cross_two_server_processes(websocket, device, sign_in, start_server):
    _, http_client = start_server()

    Device(http_client, sign_in().token).sync_records(build_record())
    assert receive_message(websocket) == RECORDS_CHANGED

    Device(http_client, device.token).sign_out()
    assert receive_close_code(websocket) == 4401


def test_device_gets_no_update_for_its_own_change(websocket, device):
    device.sync_records(build_record())

    assert_no_message(websocket)


def test_sync_that_stores_nothing_sends_no_update(websocket, device, sign_in):
    device.sync_records(build_record())

    sign_in().sync_records(build_record())

    assert_no_message(websocket)


def test_change_in_another_account_sends_no_update(websocket, sign_in):
    sign_in(OTHER_EMAIL).sync_records(build_record())

    assert_no_message(websocket)


def test_sign_out_of_another_device_keeps_the_websocket_open(websocket, sign_in):
    sign_in().sign_out()

    assert_no_message(websocket)


def test_account_deletion_on_another_device_closes_the_websocket(websocket, sign_in):
    sign_in().delete_account()

    assert receive_close_code(websocket) == 4401


def test_updates_resume_after_postgresql_drops_the_listen_connection(websocket, sign_in, database):
    terminate_listeners(database)
    # The server reports a change after reconnecting, in case it has missed one.
    assert receive_message(websocket) == RECORDS_CHANGED

    sign_in().sync_records(build_record())

    assert receive_message(websocket) == RECORDS_CHANGED


def test_sign_out_without_a_listen_connection_still_closes_the_websocket(
    websocket, device, database
):
    terminate_listeners(database)

    device.sign_out()

    assert receive_close_code(websocket) == 4401


def test_invalid_token_is_refused(open_websocket):
    websocket = open_websocket()

    websocket.send(json.dumps({"token": "invalid"}))

    assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ["", "{", '{"token": 1}', '{"token": "\\ud800"}', b"binary"])
def test_malformed_first_message_is_refused(open_websocket, message):
    websocket = open_websocket()

    websocket.send(message)

    assert receive_close_code(websocket) == 4400


def test_second_message_is_refused(websocket):
    websocket.send("{}")

    assert receive_close_code(websocket) == 4400


def test_client_that_sends_no_token_is_disconnected(client, monkeypatch):
    monkeypatch.setattr("underhook.live.router.TOKEN_TIMEOUT_SEC", 0.05)

    with client.websocket_connect("/ws") as websocket:
        assert websocket.receive()["code"] == 4408


def test_database_failure_is_not_reported_as_an_invalid_token(
    app, client, device, unreachable_database_url
):
    app.state.engine = create_database_engine(unreachable_database_url)

    with client.websocket_connect("/ws") as websocket:
        websocket.send_json({"token": device.token})

        assert websocket.receive()["code"] == 1013
