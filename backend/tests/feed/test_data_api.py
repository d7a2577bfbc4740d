import json

import pytest

from tests.feed.mock_youtube import MockVideo, build_video_item
from underhook.feed.data_api import parse_avatar_urls, parse_video_details
from underhook.feed.source import SourceError

ITEM = build_video_item(MockVideo("a"))


def build_body(**item_fields):
    return json.dumps({"items": [ITEM | item_fields]}).encode()


@pytest.mark.parametrize(
    ("duration", "expected_sec"),
    [("PT21M7S", 1267), ("PT1H", 3600), ("P1DT3S", 86_403), ("P0D", None)],
)
def test_iso_duration_is_converted_to_seconds(duration, expected_sec):
    [details] = parse_video_details(build_body(contentDetails={"duration": duration}))

    assert details.duration_sec == expected_sec


def test_absent_duration_is_unknown():
    [details] = parse_video_details(build_body(contentDetails={}))

    assert details.duration_sec is None


@pytest.mark.parametrize(
    ("duration", "player", "expected"),
    [
        ("PT3M", {"embedWidth": "405", "embedHeight": "720"}, True),
        ("PT3M", {"embedWidth": "720", "embedHeight": "720"}, True),
        ("PT3M1S", {"embedWidth": "405", "embedHeight": "720"}, False),
        ("P0D", {"embedWidth": "405", "embedHeight": "720"}, False),
        ("PT30S", {"embedWidth": "1280", "embedHeight": "720"}, False),
        ("PT1M", {}, True),
        ("PT1M1S", {}, False),
    ],
)
def test_short_is_detected_by_duration_and_aspect_ratio(duration, player, expected):
    [details] = parse_video_details(
        build_body(contentDetails={"duration": duration}, player=player)
    )

    assert details.is_short == expected


@pytest.mark.parametrize(
    "item_fields",
    [
        {"status": {"privacyStatus": "unlisted"}},
        {"status": {"embeddable": False}},
        {"status": {"madeForKids": True}},
        {"snippet": ITEM["snippet"] | {"liveBroadcastContent": "upcoming"}},
    ],
)
def test_unplayable_video_is_omitted(item_fields):
    assert parse_video_details(build_body(**item_fields)) == []


def test_channel_without_thumbnails_has_no_avatar():
    assert parse_avatar_urls(build_body(snippet={})) == {"a": None}


@pytest.mark.parametrize("content", [b"<html>", b"[]", b'{"items": [{}]}'])
def test_invalid_body_raises_source_error(content):
    with pytest.raises(SourceError):
        parse_video_details(content)
