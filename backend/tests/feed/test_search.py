import json
from pathlib import Path

import pytest

from tests.feed.requests import fetch_all_videos, fetch_video_ids

# The app's tests run the same cases against its offline search.
SEARCH_CASES = json.loads(Path(__file__).with_name("search_cases.json").read_bytes())


@pytest.mark.parametrize("case", SEARCH_CASES, ids=lambda case: case["name"])
def test_search_agrees_with_the_shared_case(client, youtube, run_refresh, case):
    youtube.channels["guard"].name = case["channelName"]
    youtube.add_video("a", title=case["title"])
    run_refresh()

    assert fetch_video_ids(client, q=case["queries"]) == (["a"] if case["isMatch"] else [])


@pytest.mark.parametrize(
    "query", ["a" * 1000, "a " * 500, "a|" * 500], ids=["term", "words", "alternatives"]
)
def test_longest_queries_are_accepted(client, youtube, run_refresh, query):
    youtube.add_video("a", title=query)
    run_refresh()

    assert fetch_video_ids(client, q=[query] * 5) == ["a"]


def test_search_combines_with_channel_filter_and_paging(client, youtube, run_refresh):
    youtube.add_video("first", title="Kimura", age_hours=1)
    youtube.add_video("other-title", title="Triangle", age_hours=2)
    youtube.add_video("other-channel", "pressure", title="Kimura", age_hours=3)
    youtube.add_video("second", title="Kimura", age_hours=4)
    run_refresh()

    videos = fetch_all_videos(client, q="kimura", channelId="guard", limit=1)

    assert [video["id"] for video in videos] == ["first", "second"]


def test_search_uses_the_new_name_of_a_renamed_channel(client, youtube, run_refresh):
    youtube.add_video("a")
    run_refresh()
    youtube.channels["guard"].name = "Sweep School"
    run_refresh()

    assert fetch_video_ids(client, q="school") == ["a"]


def test_search_uses_the_new_title_of_an_edited_video(client, youtube, run_refresh):
    video = youtube.add_video("a")
    run_refresh()
    video.title = "Kimura"
    run_refresh(force=True)

    assert fetch_video_ids(client, q="kimura") == ["a"]
