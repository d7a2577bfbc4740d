"""Which account events notify a session. test_live_updates.py covers the WebSocket itself."""

from uuid import uuid4

import pytest

from tests.builders import build_record
from tests.device import OTHER_EMAIL
from tests.waiting import wait_for_listeners, wait_until
from underhook.auth.sessions import Session, load_session
from underhook.live.events import EVENT_CHANNEL, AccountEvent


@pytest.fixture
def is_device_notified(app, client, settings, device, database):
    listener = app.state.event_listener

    def flush_events():
        # PostgreSQL delivers in commit order, so the marker follows every earlier event.
        marker = AccountEvent(type="session_ended", origin=Session(uuid4(), uuid4()))
        with listener.subscribe_session(marker.origin) as marker_received:
            database.execute("SELECT pg_notify(%s, %s)", [EVENT_CHANNEL, marker.model_dump_json()])
            wait_until(marker_received.is_set)

    def is_device_notified():
        flush_events()
        return notified.is_set()

    wait_for_listeners(database, 1)
    flush_events()
    session = client.portal.call(load_session, app.state.engine, settings.jwt_secret, device.token)
    with listener.subscribe_session(session) as notified:
        yield is_device_notified


def test_change_on_another_device_notifies_the_device(is_device_notified, sign_in):
    sign_in().sync_records(build_record())

    assert is_device_notified()


def test_own_change_does_not_notify_the_device(is_device_notified, device):
    device.sync_records(build_record())

    assert not is_device_notified()


def test_sync_that_stores_nothing_does_not_notify_the_device(is_device_notified, device, sign_in):
    device.sync_records(build_record())

    sign_in().sync_records(build_record())

    assert not is_device_notified()


def test_change_in_another_account_does_not_notify_the_device(is_device_notified, sign_in):
    sign_in(OTHER_EMAIL).sync_records(build_record())

    assert not is_device_notified()


def test_sign_out_of_another_device_does_not_notify_the_device(is_device_notified, sign_in):
    sign_in().sign_out()

    assert not is_device_notified()
