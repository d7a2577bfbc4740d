import asyncio
import threading

import pytest
from fastapi.testclient import TestClient

from tests.feed.requests import fetch_video_ids
from tests.waiting import wait_until
from underhook.feed import scheduler
from underhook.feed.youtube import YouTubeSource


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feed_refresh_enabled": True})


def test_due_channels_are_refreshed_at_startup(app, youtube):
    youtube.add_video("a")

    with TestClient(app) as client:
        assert wait_until(lambda: fetch_video_ids(client)) == ["a"]


@pytest.mark.usefixtures("video_per_channel")
def test_running_server_refreshes_channels_that_become_due(app, youtube, database, monkeypatch):
    monkeypatch.setattr(scheduler, "POLL_INTERVAL_SEC", 0.1)
    select_refreshed = "SELECT FROM channel WHERE next_refresh_at > now()"

    with TestClient(app) as client:
        wait_until(lambda: database.execute(select_refreshed).rowcount == len(youtube.channels))
        youtube.add_video("a", title="Kimura")
        database.execute("UPDATE channel SET next_refresh_at = now() WHERE id = 'guard'")

        assert wait_until(lambda: fetch_video_ids(client, q="kimura")) == ["a"]


def test_shutdown_cancels_a_running_refresh_without_error(app, monkeypatch, caplog):
    request_started = threading.Event()

    async def block_request(*_):
        request_started.set()
        await asyncio.Event().wait()

    monkeypatch.setattr(YouTubeSource, "fetch_channel_feed", block_request)

    with TestClient(app):
        wait_until(request_started.is_set)

    assert caplog.messages == []


class TestUnreachableDatabase:
    @pytest.fixture
    def database_url(self, unreachable_database_url):
        return unreachable_database_url

    def test_refresh_logs_the_cause(self, app, caplog):
        with TestClient(app):
            assert "PostgreSQL is unavailable" in wait_until(lambda: caplog.text)
