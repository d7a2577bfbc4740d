import pytest

from tests.feed.requests import fetch_all_videos, fetch_page, fetch_video_ids, request_feed


@pytest.fixture
def video_ids(youtube, run_refresh):
    """The ids of 25 stored videos, newest first."""
    ids = [youtube.add_video(f"video-{index}", age_hours=index).id for index in range(25)]
    run_refresh()
    return ids


def test_feed_returns_video_fields(client, youtube, run_refresh):
    youtube.add_video("a")
    run_refresh()

    assert fetch_page(client)["items"] == [
        {
            "id": "a",
            "channelId": "guard",
            "channelName": "Guard Lab",
            "title": "Knee cut basics",
            "description": "Three details.",
            "thumbnailUrl": "https://images.example/a.jpg",
            "durationSec": None,
            "publishedAt": "2026-05-01T10:00:00Z",
            "section": "bjj",
        }
    ]


def test_empty_feed_has_no_cursor(client):
    assert fetch_page(client) == {"items": [], "nextCursor": None}


def test_default_page_has_the_20_newest_videos(client, video_ids):
    assert fetch_video_ids(client) == video_ids[:20]


def test_full_last_page_has_no_cursor(client, video_ids):
    assert fetch_page(client, limit=len(video_ids))["nextCursor"] is None


def test_empty_filter_values_are_ignored(client, video_ids):
    assert fetch_video_ids(client, cursor="", q="", channelId="") == video_ids[:20]


def test_paging_returns_each_video_once_when_timestamps_are_equal(client, youtube, run_refresh):
    expected_ids = ["-a", "A", "B", "_a", "a", "a-", "b"]
    for video_id in expected_ids:
        youtube.add_video(video_id)
    run_refresh()

    assert sorted(video["id"] for video in fetch_all_videos(client, limit=2)) == expected_ids


def test_new_video_does_not_shift_the_next_page(client, youtube, run_refresh, video_ids):
    cursor = fetch_page(client)["nextCursor"]
    youtube.add_video("new", age_hours=-1)
    run_refresh(force=True)

    assert fetch_video_ids(client, cursor=cursor) == video_ids[20:]


@pytest.mark.parametrize(
    ("parameters", "expected_ids"),
    [
        ({"section": "mobility"}, ["c"]),
        ({"channelId": "pressure"}, ["b"]),
        ({"channelId": ["guard", "pressure"]}, ["a", "b"]),
        ({"channelId": ["guard", "hips"]}, ["a"]),
        ({"channelId": "unknown"}, []),
    ],
)
def test_feed_filters_by_section_and_channel(
    client, youtube, run_refresh, parameters, expected_ids
):
    youtube.add_video("a", "guard")
    youtube.add_video("b", "pressure", age_hours=1)
    youtube.add_video("c", "hips")
    run_refresh()

    assert fetch_video_ids(client, **parameters) == expected_ids


def test_largest_cursor_timestamp_is_accepted(client, video_ids):
    assert fetch_video_ids(client, cursor=f"{'9' * 17}.a") == video_ids[:20]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("section", "judo"),
        ("section", ""),
        ("cursor", "garbage"),
        ("cursor", "1.a\0"),
        ("cursor", "1.a\n"),
        ("cursor", f"{'9' * 18}.a"),
        ("limit", "0"),
        ("limit", "101"),
        ("limit", "ten"),
        ("q", "arm\0bar"),
        ("q", "a" * 1001),
        ("q", ["a"] * 6),
        ("channelId", "a\0"),
        ("channelId", ["a"] * 201),
    ],
)
def test_invalid_parameter_returns_422_naming_it(client, name, value):
    response = request_feed(client, **{name: value})

    assert response.status_code == 422
    assert response.json()["detail"].startswith(f"query.{name}")


def test_feed_is_compressed(client, video_ids):
    assert request_feed(client).headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("path", ["/feed?section=bjj", "/channels?section=bjj", "/videos/video-0"])
def test_response_is_cacheable(client, video_ids, path):
    assert client.get(path).headers["Cache-Control"] == "public, max-age=60"
