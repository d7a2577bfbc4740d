from datetime import datetime
from enum import StrEnum

from underhook.schemas import ApiModel

# The app's player interpolates a video id into a script, so ids have a restricted alphabet.
ID_PATTERN = "[A-Za-z0-9_-]{1,64}"


class Section(StrEnum):
    BJJ = "bjj"
    MOBILITY = "mobility"


class Channel(ApiModel):
    id: str
    name: str
    section: Section
    avatar_url: str | None
    active: bool


class Video(ApiModel):
    id: str
    channel_id: str
    channel_name: str
    title: str
    description: str
    thumbnail_url: str
    duration_sec: int | None
    published_at: datetime
    section: Section


class FeedPage(ApiModel):
    items: list[Video]
    next_cursor: str | None
