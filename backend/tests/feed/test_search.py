import pytest

from tests.feed.requests import fetch_all_videos, fetch_video_ids


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Armbar from mount", "MOUNT  armbar"),
        ("Armbar from mount", "armb"),
        ("Raspagem de PÊNDULO", "pendulo"),
        ("Mata leao", "leão"),
        ("Mata leão", "lea\u0303o"),
        ("Søren's sweep", "soren\u2019s"),
        ("Træning", "traening"),
        ("УДУШЕНИЕ", "удушение"),
        ("三角絞め", "三角"),
        ("100% finish", "%"),
        ("no_gi", "_"),
        ("left\\right", "\\"),
    ],
)
def test_query_matches_only_the_expected_title(client, youtube, run_refresh, title, query):
    youtube.add_video("match", title=title)
    youtube.add_video("other", title="Escape from mount")
    run_refresh()

    assert fetch_video_ids(client, q=query) == ["match"]


def test_words_match_across_title_and_channel_name(client, youtube, run_refresh):
    youtube.add_video("match", "pressure", title="Kimura")
    youtube.add_video("other-title", "pressure", title="Triangle")
    youtube.add_video("other-channel", "guard", title="Kimura")
    run_refresh()

    assert fetch_video_ids(client, q="kimura pressure") == ["match"]


def test_blank_query_matches_every_video(client, youtube, run_refresh):
    youtube.add_video("a")
    run_refresh()

    assert fetch_video_ids(client, q="  ") == ["a"]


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
