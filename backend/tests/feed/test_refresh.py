from datetime import timedelta

import httpx2
import psycopg
import pytest

from tests.feed.mock_youtube import build_atom_feed
from tests.feed.requests import fetch_video_ids
from underhook.feed.refresh import REFRESH_LOCK_KEY, RefreshInProgressError


def test_video_is_kept_after_it_leaves_the_atom_feed(client, youtube, run_refresh):
    youtube.add_video("old", age_hours=1)
    run_refresh()
    youtube.channels["guard"].videos.clear()
    youtube.add_video("new")
    run_refresh(force=True)

    assert fetch_video_ids(client) == ["new", "old"]


def test_video_listed_by_two_channels_is_stored_once(client, youtube, run_refresh):
    youtube.add_video("a", "guard")
    youtube.add_video("a", "pressure")
    run_refresh()

    assert fetch_video_ids(client) == ["a"]


@pytest.mark.usefixtures("video_per_channel")
@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 0), (24, 3)])
def test_channels_are_due_after_one_day(run_refresh, advance_clock, elapsed_hours, expected_count):
    run_refresh()
    advance_clock(timedelta(hours=elapsed_hours))

    assert run_refresh().refreshed_channel_count == expected_count


@pytest.mark.usefixtures("video_per_channel")
@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(2, 0), (3, 1)])
def test_failed_channel_is_due_after_three_hours(
    youtube, run_refresh, advance_clock, elapsed_hours, expected_count
):
    run_refresh()
    youtube.channels["guard"].feed_override = httpx2.Response(500)
    run_refresh(force=True)
    youtube.channels["guard"].feed_override = None
    advance_clock(timedelta(hours=elapsed_hours))

    assert run_refresh().refreshed_channel_count == expected_count


@pytest.mark.parametrize(
    "failure",
    [
        httpx2.Response(404),
        httpx2.Response(500),
        httpx2.Response(200, text="<html>Sign in</html>"),
        httpx2.ReadTimeout("timed out"),
        httpx2.ConnectError("refused"),
    ],
    ids=repr,
)
class TestFailedChannel:
    def test_its_videos_are_kept(self, client, youtube, run_refresh, failure):
        youtube.add_video("a", "guard")
        run_refresh()
        youtube.channels["guard"].feed_override = failure
        run_refresh(force=True)

        assert fetch_video_ids(client) == ["a"]

    def test_other_channels_are_refreshed(self, client, youtube, run_refresh, failure):
        youtube.channels["guard"].feed_override = failure
        youtube.add_video("a", "pressure")
        run_refresh()

        assert fetch_video_ids(client) == ["a"]


@pytest.mark.parametrize("first_response", [None, httpx2.Response(500)], ids=["empty", "failed"])
def test_channel_without_videos_is_due_at_the_next_check(
    client, youtube, run_refresh, first_response
):
    youtube.channels["guard"].feed_override = first_response
    run_refresh()
    youtube.channels["guard"].feed_override = None
    youtube.add_video("a")
    run_refresh()

    assert fetch_video_ids(client) == ["a"]


def test_different_reported_name_logs_a_warning(youtube, run_refresh, caplog):
    content = build_atom_feed(channel_name="Cooking")
    youtube.channels["guard"].feed_override = httpx2.Response(200, content=content)
    run_refresh()

    assert caplog.messages == [
        "Channel guard is listed as 'Guard Lab' but reports the name 'Cooking'"
    ]


def test_feed_request_has_an_identifying_user_agent(youtube, run_refresh):
    run_refresh()

    assert youtube.feed_requests[0].headers["User-Agent"].startswith("Underhook/")


def test_refresh_is_refused_while_another_process_holds_the_lock(database_url, run_refresh):
    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT pg_advisory_xact_lock(%s)", [REFRESH_LOCK_KEY])

        with pytest.raises(RefreshInProgressError):
            run_refresh()
