import json

import pytest

from underhook.feed.data_api import parse_avatar_urls, parse_durations
from underhook.feed.source import SourceError


def build_body(**item_fields):
    return json.dumps({"items": [{"id": "a", **item_fields}]}).encode()


@pytest.mark.parametrize(
    ("duration", "expected_sec"),
    [("PT21M7S", 1267), ("PT1H", 3600), ("P1DT3S", 86_403), ("P0D", None)],
)
def test_iso_duration_is_converted_to_seconds(duration, expected_sec):
    assert parse_durations(build_body(contentDetails={"duration": duration})) == {"a": expected_sec}


def test_absent_duration_is_unknown():
    assert parse_durations(build_body(contentDetails={})) == {"a": None}


@pytest.mark.parametrize(
    "item_fields",
    [
        {"status": {"privacyStatus": "unlisted"}},
        {"status": {"embeddable": False}},
        {"snippet": {"liveBroadcastContent": "upcoming"}},
    ],
)
def test_unplayable_video_is_omitted(item_fields):
    assert parse_durations(build_body(**item_fields)) == {}


def test_channel_without_thumbnails_has_no_avatar():
    assert parse_avatar_urls(build_body(snippet={})) == {"a": None}


@pytest.mark.parametrize("content", [b"<html>", b"[]", b'{"items": [{}]}'])
def test_invalid_body_raises_source_error(content):
    with pytest.raises(SourceError):
        parse_durations(content)
