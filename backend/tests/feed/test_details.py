import logging
from datetime import timedelta

import httpx2
import pytest

from tests.feed.mock_youtube import API_KEY, build_api_error
from tests.feed.requests import fetch_all_videos, fetch_video_ids

API_FAILURES = [
    build_api_error(403, "quotaExceeded"),
    build_api_error(403, "accessNotConfigured"),
    httpx2.Response(500, text="Internal error"),
    httpx2.Response(200, text="<html>"),
    httpx2.ReadTimeout("timed out"),
    httpx2.LocalProtocolError(f"Illegal header value {API_KEY}"),
]


def fetch_durations(client):
    return [video["durationSec"] for video in fetch_all_videos(client)]


def fetch_avatar_url(client):
    return client.get("/channels").json()[0]["avatarUrl"]


@pytest.fixture(autouse=True)
def video(youtube):
    return youtube.add_video("a", duration="PT9M")


def test_refresh_without_key_sends_no_api_request(youtube, run_refresh):
    run_refresh()

    assert youtube.api_requests == []


def test_key_fills_durations(client, run_refresh):
    run_refresh(api_key=API_KEY)

    assert fetch_durations(client) == [540]


def test_key_fills_avatars(client, run_refresh):
    run_refresh(api_key=API_KEY)

    assert fetch_avatar_url(client) == "https://images.example/guard"


def test_added_key_fills_stored_videos_before_their_channel_is_due(client, run_refresh):
    run_refresh()
    run_refresh(api_key=API_KEY)

    assert fetch_durations(client) == [540]


def test_details_are_not_requested_twice_in_one_day(youtube, run_refresh, advance_clock):
    run_refresh(api_key=API_KEY)
    youtube.api_requests.clear()
    advance_clock(timedelta(hours=23))
    run_refresh(api_key=API_KEY)

    assert youtube.api_requests == []


def test_video_made_for_kids_is_hidden(client, video, run_refresh):
    video.made_for_kids = True
    run_refresh(api_key=API_KEY)

    assert fetch_video_ids(client) == []


class TestRemovedVideo:
    @pytest.fixture(autouse=True)
    def remove_video(self, youtube, video, run_refresh, advance_clock):
        run_refresh(api_key=API_KEY)
        youtube.channels["guard"].videos.remove(video)
        advance_clock(timedelta(days=1))
        run_refresh(api_key=API_KEY)

    def test_video_leaves_the_feed(self, client):
        assert fetch_video_ids(client) == []

    def test_video_is_still_returned_by_id(self, client):
        assert client.get("/videos/a").status_code == 200

    def test_restored_video_returns_to_the_feed(self, client, youtube, run_refresh):
        youtube.add_video("a")
        run_refresh(api_key=API_KEY, force=True)

        assert fetch_video_ids(client) == ["a"]


class TestQuotaExhaustedAfterFirstBatch:
    @pytest.fixture(autouse=True)
    def exhaust_quota(self, youtube, run_refresh):
        for index in range(59):
            youtube.add_video(f"video-{index}")
        youtube.remaining_quota = 2  # One request for avatars and one for 50 of the 60 videos.
        run_refresh(api_key=API_KEY)

    def test_completed_batch_is_stored(self, client):
        assert fetch_durations(client).count(540) == 50

    def test_next_refresh_starts_with_the_remaining_videos(
        self, client, youtube, run_refresh, advance_clock
    ):
        advance_clock(timedelta(days=1))
        youtube.remaining_quota = 2
        run_refresh(api_key=API_KEY)

        assert fetch_durations(client) == [540] * 60


@pytest.mark.parametrize("failure", API_FAILURES, ids=repr)
class TestApiFailure:
    def test_stored_details_are_kept(self, client, youtube, run_refresh, failure):
        run_refresh(api_key=API_KEY)
        youtube.api_override = failure
        run_refresh(api_key=API_KEY, force=True)

        assert fetch_durations(client) == [540]

    def test_log_omits_the_key(self, youtube, run_refresh, caplog, failure):
        caplog.set_level(logging.DEBUG)
        youtube.api_override = failure
        run_refresh(api_key=API_KEY)

        assert "Cannot refresh avatars and durations" in caplog.text
        assert API_KEY not in caplog.text


def test_invalid_key_logs_the_reason(run_refresh, caplog):
    run_refresh(api_key="invalid-key")

    assert "HTTP 400 (keyInvalid)" in caplog.text


class TestDetailsNotRefreshedFor30Days:
    @pytest.fixture(autouse=True)
    def expire_details(self, run_refresh, advance_clock):
        run_refresh(api_key=API_KEY)
        advance_clock(timedelta(days=30))
        run_refresh()

    def test_durations_are_deleted(self, client):
        assert fetch_durations(client) == [None]

    def test_avatars_are_deleted(self, client):
        assert fetch_avatar_url(client) is None
