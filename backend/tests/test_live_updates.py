import json
from contextlib import ExitStack

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.frames import Close
from websockets.sync.client import connect

from dev.server_process import HOST, run_server
from tests.builders import build_record
from tests.waiting import TIMEOUT_SEC, find_listener_pids, wait_for_listeners
from underhook.database import create_database_engine

RECORDS_CHANGED = {"type": "records_changed"}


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


def receive_close_frame(websocket):
    with pytest.raises(ConnectionClosed) as error_info:
        receive_message(websocket)
    return error_info.value.rcvd


def terminate_listeners(database):
    for pid in find_listener_pids(database):
        database.execute("SELECT pg_terminate_backend(%s, 5000)", [pid])


def test_change_on_another_server_sends_an_update(websocket, sign_in):
    sign_in().sync_records(build_record())

    assert receive_message(websocket) == RECORDS_CHANGED


def test_sign_out_on_another_server_closes_the_websocket(websocket, device):
    device.sign_out()

    assert receive_close_frame(websocket) == Close(4401, "invalid_token")


def test_account_deletion_on_another_device_closes_the_websocket(websocket, sign_in):
    sign_in().delete_account()

    assert receive_close_frame(websocket) == Close(4401, "account_deleted")


def test_token_of_a_deleted_account_is_refused(open_websocket, device):
    device.delete_account()
    websocket = open_websocket()

    websocket.send(json.dumps({"token": device.token}))

    assert receive_close_frame(websocket) == Close(4401, "account_deleted")


def test_reopened_listen_connection_sends_an_update(websocket, database):
    terminate_listeners(database)

    assert receive_message(websocket) == RECORDS_CHANGED


def test_updates_resume_after_postgresql_drops_the_listen_connection(websocket, sign_in, database):
    terminate_listeners(database)
    receive_message(websocket)

    sign_in().sync_records(build_record())

    assert receive_message(websocket) == RECORDS_CHANGED


def test_sign_out_without_a_listen_connection_still_closes_the_websocket(
    websocket, device, database
):
    terminate_listeners(database)

    device.sign_out()

    assert receive_close_frame(websocket).code == 4401


def test_invalid_token_is_refused(open_websocket):
    websocket = open_websocket()

    websocket.send(json.dumps({"token": "invalid"}))

    assert receive_close_frame(websocket).code == 4401


@pytest.mark.parametrize("message", ["", "{", '{"token": 1}', '{"token": "\\ud800"}', b"binary"])
def test_malformed_first_message_is_refused(open_websocket, message):
    websocket = open_websocket()

    websocket.send(message)

    assert receive_close_frame(websocket).code == 4400


def test_second_message_is_refused(websocket):
    websocket.send("{}")

    assert receive_close_frame(websocket).code == 4400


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
