"""The interface between the refresh and the service that supplies videos."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Annotated, Protocol

from pydantic import AwareDatetime, BaseModel, Field

from underhook.feed.cursor import EPOCH, MAX_PUBLISHED_AT
from underhook.feed.schemas import ID_PATTERN, Section

Identifier = Annotated[str, Field(pattern=f"^{ID_PATTERN}$")]
# PostgreSQL text cannot contain NUL.
StorableText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
NonEmptyText = Annotated[StorableText, Field(min_length=1)]


class SourceError(Exception):
    """A request to the source failed. The message contains no secret and can be logged."""


class QuotaError(SourceError):
    """The source's daily quota, or the server's share of it, is exhausted."""


class PageTokenError(SourceError):
    """The source no longer accepts a page token."""


class CuratedChannel(BaseModel):
    id: Identifier
    name: NonEmptyText
    section: Section


class SourceVideo(BaseModel):
    id: Identifier
    title: NonEmptyText
    description: StorableText
    thumbnail_url: NonEmptyText
    published_at: Annotated[AwareDatetime, Field(ge=EPOCH, le=MAX_PUBLISHED_AT)]


@dataclass(frozen=True)
class ChannelFeed:
    channel_name: str
    videos: Sequence[SourceVideo]


@dataclass(frozen=True)
class VideoDetails:
    listing: SourceVideo
    duration_sec: int | None
    is_short: bool


@dataclass(frozen=True)
class UploadPage:
    video_ids: Sequence[str]
    next_page_token: str | None


class DetailsSource(Protocol):
    async def fetch_avatar_urls(self, channel_ids: Sequence[str]) -> Mapping[str, str | None]:
        """Return avatar URLs by channel id, or raise SourceError."""

    async def fetch_video_details(self, video_ids: Sequence[str]) -> Sequence[VideoDetails]:
        """Return the playable videos among `video_ids`, or raise SourceError."""

    async def fetch_upload_page(self, channel_id: str, page_token: str | None) -> UploadPage:
        """Return up to 50 uploads, the newest if `page_token` is None, or raise SourceError."""


class VideoSource(Protocol):
    @property
    def channels(self) -> Sequence[CuratedChannel]: ...

    @property
    def details_source(self) -> DetailsSource | None: ...

    async def fetch_channel_feed(self, channel_id: str) -> ChannelFeed:
        """Return the channel's newest videos, or raise SourceError."""
