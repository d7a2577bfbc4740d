import pytest

from tests.feed.mock_youtube import BASE_TIME, MockVideo, build_atom_feed
from underhook.feed.atom import parse_atom_feed
from underhook.feed.source import SourceError, SourceVideo


def test_entry_fields_are_parsed():
    content = build_atom_feed(MockVideo("a", title="Pêndulo & <sweep>", description="One\n\nTwo"))

    assert parse_atom_feed(content) == [
        SourceVideo(
            id="a",
            title="Pêndulo & <sweep>",
            description="One\n\nTwo",
            thumbnail_url="https://images.example/a.jpg",
            published_at=BASE_TIME,
        )
    ]


def test_entry_without_description_is_kept():
    assert parse_atom_feed(build_atom_feed(MockVideo("a", description="")))[0].description == ""


@pytest.mark.parametrize(
    "omitted_video",
    [
        pytest.param(MockVideo("a", link_path="/shorts/"), id="short"),
        pytest.param(MockVideo("a", view_count=0), id="upcoming stream"),
        pytest.param(MockVideo("a');"), id="invalid id"),
        pytest.param(MockVideo("a", title=""), id="empty title"),
        pytest.param(MockVideo("a", age_hours=100 * 365 * 24), id="published before the epoch"),
    ],
)
def test_entry_is_omitted_without_affecting_others(omitted_video):
    videos = parse_atom_feed(build_atom_feed(omitted_video, MockVideo("kept")))

    assert [video.id for video in videos] == ["kept"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(build_atom_feed(MockVideo("a"))[:-40], id="truncated"),
        pytest.param(b"<html><body>Sign in</body></html>", id="html"),
        pytest.param(b'<?xml version="1.0" encoding="unknown"?><feed/>', id="unknown encoding"),
        pytest.param(
            b'<!DOCTYPE feed [<!ENTITY a "b">]><feed xmlns="http://www.w3.org/2005/Atom"/>',
            id="entity declaration",
        ),
    ],
)
def test_invalid_document_raises_source_error(content):
    with pytest.raises(SourceError):
        parse_atom_feed(content)
