"""The invented channels and videos in fixture.json."""

from functools import cache
from pathlib import Path

from pydantic import TypeAdapter

from underhook.feed.schemas import Section
from underhook.schemas import ApiModel


class FixtureVideo(ApiModel):
    id: str
    title: str
    summary: str
    age_hours: int
    duration_sec: int | None
    # The thumbnail's lines of text, and its key in poses.json.
    headline: tuple[str, ...]
    pose: str


class FixtureChannel(ApiModel):
    id: str
    name: str
    section: Section
    description_footer: str
    wears_gi: bool
    videos: list[FixtureVideo]


@cache
def load_fixture_channels() -> list[FixtureChannel]:
    content = Path(__file__).with_name("fixture.json").read_bytes()
    return TypeAdapter(list[FixtureChannel]).validate_json(content)
