import asyncio
from io import BytesIO

import pytest
from PIL import Image

from dev.app import DevFeedSettings, create_dev_app
from dev.feed.router import build_thumbnail_specs
from dev.feed.source import FixtureSource
from dev.thumbnails.poses import load_poses
from tests.feed.requests import fetch_all_videos, fetch_page
from underhook.feed.command import force_refresh


@pytest.fixture
def app(database_url, tmp_path):
    asyncio.run(force_refresh(database_url, FixtureSource()))
    return create_dev_app(database_url, DevFeedSettings(dev_video_source="fixture"), tmp_path)


@pytest.mark.parametrize("section", ["bjj", "mobility"])
def test_fixture_fills_more_than_one_page(client, section):
    assert fetch_page(client, section=section)["nextCursor"] is not None


def test_fixture_has_one_channel_without_videos(client):
    channel_ids = {channel["id"] for channel in client.get("/channels?section=bjj").json()}
    video_channel_ids = {video["channelId"] for video in fetch_all_videos(client)}

    assert channel_ids - video_channel_ids == {"open-mat-diaries"}


@pytest.mark.parametrize("host", ["localhost:8000", "laptop.example:9000"])
def test_thumbnail_url_uses_the_request_host(client, host):
    response = client.get("/videos/guard-lab-01", headers={"Host": host})

    assert response.json()["thumbnailUrl"] == f"http://{host}/dev/thumbnails/guard-lab-01.jpg"


def test_feed_thumbnail_is_served_by_the_dev_app(client):
    url = fetch_page(client)["items"][0]["thumbnailUrl"]

    assert url.startswith(str(client.base_url))
    assert Image.open(BytesIO(client.get(url).content)).size == (800, 450)


def test_unknown_thumbnail_returns_404(client):
    assert client.get("/dev/thumbnails/unknown.jpg").status_code == 404


def test_fixture_uses_exactly_the_defined_poses():
    assert {spec.pose for spec in build_thumbnail_specs().values()} == load_poses().keys()
