from collections import Counter

import pytest

from tests.feed.mock_youtube import MockChannel
from tests.feed.requests import fetch_video_ids
from underhook.feed.youtube import create_youtube_source


def fetch_channel_names(client, **parameters):
    return [channel["name"] for channel in client.get("/channels", params=parameters).json()]


def test_channels_returns_the_channels_of_a_section(client, run_refresh):
    run_refresh()

    assert client.get("/channels?section=mobility").json() == [
        {
            "id": "hips",
            "name": "Loose Hips",
            "section": "mobility",
            "avatarUrl": None,
            "active": True,
        }
    ]


def test_channels_are_sorted_ignoring_case_and_accents(client, youtube, run_refresh):
    youtube.channels["school"] = MockChannel("école")
    run_refresh()

    assert fetch_channel_names(client) == ["école", "Guard Lab", "Loose Hips", "Pressure Club"]


def test_videos_move_with_their_channel_to_another_section(client, youtube, run_refresh):
    youtube.add_video("a")
    run_refresh()
    youtube.channels["guard"].section = "mobility"
    run_refresh()

    assert fetch_video_ids(client, section="mobility") == ["a"]


class TestRemovedChannel:
    @pytest.fixture(autouse=True)
    def removed_channel(self, youtube, run_refresh):
        youtube.add_video("a", "guard")
        run_refresh()
        channel = youtube.channels.pop("guard")
        run_refresh()
        return channel

    def test_channel_is_not_listed(self, client):
        assert fetch_channel_names(client, section="bjj") == ["Pressure Club"]

    def test_videos_leave_the_feed(self, client):
        assert fetch_video_ids(client) == []

    def test_video_is_still_returned_by_id(self, client):
        assert client.get("/videos/a").json()["channelName"] == "Guard Lab"

    def test_videos_return_when_the_channel_is_listed_again(
        self, client, youtube, run_refresh, removed_channel
    ):
        youtube.channels["guard"] = removed_channel
        run_refresh()

        assert fetch_video_ids(client) == ["a"]


class TestCuratedList:
    def test_list_has_more_than_20_grappling_channels(self):
        sections = Counter(channel.section for channel in create_youtube_source(None).channels)

        assert sections["bjj"] > 20

    def test_ids_are_unique(self):
        ids = [channel.id for channel in create_youtube_source(None).channels]

        assert len(set(ids)) == len(ids)
