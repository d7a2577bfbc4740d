from datetime import timedelta

import httpx2
import pytest

from tests.feed.mock_youtube import API_KEY, build_api_error
from tests.feed.requests import fetch_all_videos, fetch_video_ids


def fetch_all_ids(client):
    return [video["id"] for video in fetch_all_videos(client, limit=100)]


def list_page_tokens(youtube):
    """Return the token of each request for the uploads of the channel "guard"."""
    parameters = [request.url.params for request in youtube.api_requests]
    return [
        values.get("pageToken") for values in parameters if values.get("playlistId") == "UUguard"
    ]


def insert_api_requests(database, count):
    database.execute(
        "INSERT INTO api_request SELECT gen_random_uuid(), now() FROM generate_series(1, %s)",
        [count],
    )


@pytest.fixture(autouse=True)
def video_ids(youtube):
    """The ids of three pages of uploads, newest first."""
    youtube.atom_entry_count = 15
    return [youtube.add_video(f"video-{index}", age_hours=index).id for index in range(120)]


def test_every_page_of_uploads_is_stored(client, run_refresh, video_ids):
    run_refresh(api_key=API_KEY)

    assert fetch_all_ids(client) == video_ids


def test_video_has_its_listing_and_duration(client, run_refresh):
    run_refresh(api_key=API_KEY)

    assert client.get("/videos/video-96").json() == {
        "id": "video-96",
        "channelId": "guard",
        "channelName": "Guard Lab",
        "title": "Knee cut basics",
        "description": "Three details.",
        "thumbnailUrl": "https://images.example/video-96.jpg",
        "durationSec": 540,
        "publishedAt": "2026-04-27T10:00:00Z",
        "section": "bjj",
    }


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"duration": "PT2M", "is_vertical": True}, id="short"),
        pytest.param({"made_for_kids": True}, id="made for kids"),
        pytest.param({"description": "a\0b"}, id="NUL"),
    ],
)
def test_video_is_omitted_without_affecting_others(client, youtube, run_refresh, video_ids, fields):
    youtube.add_video("omitted", age_hours=200, **fields)
    run_refresh(api_key=API_KEY)

    assert fetch_all_ids(client) == video_ids


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(27, 0), (28, 3)])
def test_catalogue_is_reloaded_after_28_days(
    youtube, run_refresh, advance_clock, elapsed_days, expected_count
):
    run_refresh(api_key=API_KEY)
    youtube.api_requests.clear()
    advance_clock(timedelta(days=elapsed_days))
    run_refresh(api_key=API_KEY)

    assert len(list_page_tokens(youtube)) == expected_count


@pytest.mark.parametrize(
    "failure",
    [build_api_error(403, "quotaExceeded"), httpx2.Response(500), httpx2.ReadTimeout("timed out")],
    ids=repr,
)
def test_next_refresh_resumes_at_the_failed_page(youtube, run_refresh, failure):
    youtube.page_failures["50"] = failure
    run_refresh(api_key=API_KEY)
    run_refresh(api_key=API_KEY)

    assert list_page_tokens(youtube) == [None, "50", "50", "100"]


def test_rejected_page_token_restarts_the_catalogue(youtube, run_refresh):
    youtube.page_failures["50"] = build_api_error(400, "invalidPageToken")
    run_refresh(api_key=API_KEY)
    run_refresh(api_key=API_KEY)

    assert list_page_tokens(youtube) == [None, "50", None, "50", "100"]


def test_failed_catalogue_does_not_affect_another_channel(client, youtube, run_refresh):
    for index in range(60):
        youtube.add_video(f"other-{index}", "pressure")
    youtube.page_failures["50"] = httpx2.Response(500)
    run_refresh(api_key=API_KEY)

    assert len(fetch_all_videos(client, channelId="pressure")) == 60


class TestQuota:
    def test_no_video_is_skipped_when_youtube_refuses_a_page_of_details(
        self, client, youtube, run_refresh, video_ids
    ):
        youtube.remaining_quota = 3  # Avatars, details of the Atom entries and one page of ids.
        run_refresh(api_key=API_KEY)
        youtube.remaining_quota = 100
        run_refresh(api_key=API_KEY)

        assert fetch_all_ids(client) == video_ids

    def test_server_stops_at_5000_requests_a_day(self, youtube, run_refresh, database):
        insert_api_requests(database, 4_999)
        youtube.channels["guard"].feed_override = httpx2.Response(404)
        run_refresh(api_key=API_KEY, force=True)

        assert len(youtube.api_requests) == 1

    def test_catalogue_leaves_requests_for_the_newest_videos(self, client, run_refresh, database):
        insert_api_requests(database, 4_000)
        run_refresh(api_key=API_KEY)

        assert [video["durationSec"] for video in fetch_all_videos(client)] == [540] * 15

    def test_catalogue_resumes_a_day_later(
        self, client, run_refresh, database, advance_clock, video_ids
    ):
        insert_api_requests(database, 3_996)
        run_refresh(api_key=API_KEY)
        advance_clock(timedelta(days=1))
        run_refresh(api_key=API_KEY)

        assert fetch_all_ids(client) == video_ids


class TestAtomFeedOutage:
    @pytest.fixture(autouse=True)
    def refresh_during_outage(self, video_ids, youtube, run_refresh, advance_clock):
        run_refresh(api_key=API_KEY)
        youtube.channels["guard"].feed_override = httpx2.Response(404)
        youtube.add_video("new", age_hours=-1)
        advance_clock(timedelta(days=1))
        youtube.api_requests.clear()
        run_refresh(api_key=API_KEY)

    def test_new_video_comes_from_the_data_api(self, client):
        assert fetch_video_ids(client)[0] == "new"

    def test_only_the_first_page_is_requested_that_day(self, youtube, run_refresh, advance_clock):
        advance_clock(timedelta(hours=23))
        run_refresh(api_key=API_KEY)

        assert list_page_tokens(youtube) == [None]


class TestStoredApiData:
    @pytest.fixture(autouse=True)
    def oldest_video(self, video_ids, youtube, run_refresh):
        run_refresh(api_key=API_KEY)
        return youtube.channels["guard"].videos[-1]

    def test_title_is_refreshed_after_a_week(
        self, client, run_refresh, advance_clock, oldest_video
    ):
        oldest_video.title = "Kimura"
        advance_clock(timedelta(days=7))
        run_refresh(api_key=API_KEY)

        assert fetch_video_ids(client, q="kimura") == [oldest_video.id]

    def test_refreshed_videos_remain_after_30_days(
        self, client, run_refresh, advance_clock, video_ids
    ):
        advance_clock(timedelta(days=30))
        run_refresh(api_key=API_KEY)

        assert fetch_all_ids(client) == video_ids

    def test_only_atom_entries_remain_after_30_days_without_a_key(
        self, client, run_refresh, advance_clock, video_ids
    ):
        advance_clock(timedelta(days=30))
        run_refresh()

        assert fetch_all_ids(client) == video_ids[:15]

    def test_removed_video_is_deleted_within_30_days(
        self, client, youtube, run_refresh, advance_clock, oldest_video
    ):
        youtube.channels["guard"].videos.remove(oldest_video)
        advance_clock(timedelta(days=30))
        run_refresh(api_key=API_KEY)

        assert client.get(f"/videos/{oldest_video.id}").status_code == 404
