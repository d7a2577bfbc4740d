"""The interface between the refresh and the service that supplies videos."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Annotated, Protocol

from pydantic import AwareDatetime, BaseModel, Field

from underhook.feed.cursor import EPOCH, MAX_PUBLISHED_AT
from underhook.feed.schemas import ID_PATTERN, Section

Identifier = Annotated[str, Field(pattern=f"^{ID_PATTERN}$")]
NonEmptyText = Annotated[str, Field(min_length=1)]


class SourceError(Exception):
    """A request to the source failed. The message contains no secret and can be logged."""


class CuratedChannel(BaseModel):
    id: Identifier
    name: NonEmptyText
    section: Section


class SourceVideo(BaseModel):
    id: Identifier
    title: NonEmptyText
    description: str
    thumbnail_url: NonEmptyText
    published_at: Annotated[AwareDatetime, Field(ge=EPOCH, le=MAX_PUBLISHED_AT)]


@dataclass(frozen=True)
class ChannelFeed:
    channel_name: str
    videos: Sequence[SourceVideo]


class DetailsSource(Protocol):
    async def fetch_avatar_urls(self, channel_ids: Sequence[str]) -> Mapping[str, str | None]:
        """Return avatar URLs by channel id, or raise SourceError."""

    async def fetch_durations(self, video_ids: Sequence[str]) -> Mapping[str, int | None]:
        """Return durations in seconds by video id, or raise SourceError.

        An unknown duration is None. A video that cannot be played is omitted.
        """


class VideoSource(Protocol):
    @property
    def channels(self) -> Sequence[CuratedChannel]: ...

    @property
    def details_source(self) -> DetailsSource | None: ...

    async def fetch_channel_feed(self, channel_id: str) -> ChannelFeed:
        """Return the channel's newest videos, or raise SourceError."""
