"""Reads uploads, video details and avatars from the YouTube Data API."""

import logging
from collections.abc import Mapping, Sequence
from datetime import timedelta
from typing import Generic, TypeVar

import httpx2
from pydantic import AliasPath, BaseModel, Field, SecretStr, ValidationError

from underhook.errors import format_validation_errors
from underhook.feed.http_client import fetch_response
from underhook.feed.source import (
    PageTokenError,
    QuotaError,
    SourceError,
    SourceVideo,
    UploadPage,
    VideoDetails,
)

logger = logging.getLogger(__name__)

API_URL = "https://www.googleapis.com/youtube/v3"
PAGE_SIZE = 50
MAX_SHORT_DURATION = timedelta(minutes=3)
# Without an aspect ratio, a longer limit would also exclude many regular videos.
MAX_ASSUMED_SHORT_DURATION = timedelta(minutes=1)
ERROR_CLASSES_BY_REASON = {
    "dailyLimitExceeded": QuotaError,
    "invalidPageToken": PageTokenError,
    "quotaExceeded": QuotaError,
}

ItemT = TypeVar("ItemT")


class ListBody(BaseModel, Generic[ItemT]):
    # Absent when none of the requested ids exists.
    items: list[ItemT] = []
    next_page_token: str | None = Field(None, validation_alias="nextPageToken")


class ErrorBody(BaseModel):
    # The error's message is not read, because it can quote the API key.
    reason: str = Field(validation_alias=AliasPath("error", "errors", 0, "reason"))


class ChannelItem(BaseModel):
    id: str
    avatar_url: str | None = Field(
        None, validation_alias=AliasPath("snippet", "thumbnails", "medium", "url")
    )


class PlaylistItem(BaseModel):
    video_id: str = Field(validation_alias=AliasPath("contentDetails", "videoId"))


class VideoItem(BaseModel):
    id: str
    title: str = Field("", validation_alias=AliasPath("snippet", "title"))
    description: str = Field("", validation_alias=AliasPath("snippet", "description"))
    thumbnail_url: str = Field(
        "", validation_alias=AliasPath("snippet", "thumbnails", "high", "url")
    )
    published_at: str = Field("", validation_alias=AliasPath("snippet", "publishedAt"))
    # Zero or absent for live and upcoming streams.
    duration: timedelta = Field(
        timedelta(), validation_alias=AliasPath("contentDetails", "duration")
    )
    privacy_status: str = Field("public", validation_alias=AliasPath("status", "privacyStatus"))
    embeddable: bool = Field(True, validation_alias=AliasPath("status", "embeddable"))
    live_status: str = Field("none", validation_alias=AliasPath("snippet", "liveBroadcastContent"))
    made_for_kids: bool = Field(False, validation_alias=AliasPath("status", "madeForKids"))
    # Absent if the aspect ratio is unknown.
    width: int | None = Field(None, validation_alias=AliasPath("player", "embedWidth"))
    height: int | None = Field(None, validation_alias=AliasPath("player", "embedHeight"))

    @property
    def is_playable(self) -> bool:
        is_published = self.privacy_status == "public" and self.live_status != "upcoming"
        return is_published and self.embeddable and not self.made_for_kids

    @property
    def is_short(self) -> bool:
        if not self.duration:
            return False
        if self.width is None or self.height is None:
            return self.duration <= MAX_ASSUMED_SHORT_DURATION
        return self.duration <= MAX_SHORT_DURATION and self.width <= self.height


def parse_body(body_type: type[ListBody[ItemT]], content: bytes) -> ListBody[ItemT]:
    try:
        return body_type.model_validate_json(content)
    except ValidationError as error:
        cause = format_validation_errors(error.errors())
        raise SourceError(f"The Data API response is invalid: {cause}") from None


def parse_avatar_urls(content: bytes) -> dict[str, str | None]:
    return {item.id: item.avatar_url for item in parse_body(ListBody[ChannelItem], content).items}


def parse_video_details(content: bytes) -> list[VideoDetails]:
    videos = []
    for item in parse_body(ListBody[VideoItem], content).items:
        if not item.is_playable:
            continue
        try:
            listing = SourceVideo.model_validate(item, from_attributes=True)
        except ValidationError as error:
            cause = format_validation_errors(error.errors())
            logger.warning("Skipped invalid Data API video %r: %s", item.id, cause)
            continue
        duration_sec = int(item.duration.total_seconds()) or None
        videos.append(VideoDetails(listing, duration_sec, item.is_short))
    return videos


def parse_error_reason(content: bytes) -> str:
    try:
        return ErrorBody.model_validate_json(content).reason
    except ValidationError:
        return "no reason given"


class YouTubeDetailsSource:
    def __init__(self, api_key: SecretStr, transport: httpx2.AsyncBaseTransport | None) -> None:
        self._api_key = api_key
        self._transport = transport

    async def fetch_avatar_urls(self, channel_ids: Sequence[str]) -> dict[str, str | None]:
        parameters = {"part": "snippet", "id": ",".join(channel_ids)}
        return parse_avatar_urls(await self._fetch_list("channels", parameters))

    async def fetch_video_details(self, video_ids: Sequence[str]) -> list[VideoDetails]:
        parameters = {
            "part": "contentDetails,player,snippet,status",
            "id": ",".join(video_ids),
            # The response has the player's dimensions only if the request limits one.
            "maxHeight": "720",
        }
        return parse_video_details(await self._fetch_list("videos", parameters))

    async def fetch_upload_page(self, channel_id: str, page_token: str | None) -> UploadPage:
        parameters = {
            "part": "contentDetails",
            # The id of a channel's uploads playlist differs from its own only in the prefix.
            "playlistId": f"UU{channel_id.removeprefix('UC')}",
            "maxResults": str(PAGE_SIZE),
        }
        if page_token:
            parameters["pageToken"] = page_token
        content = await self._fetch_list("playlistItems", parameters)
        body = parse_body(ListBody[PlaylistItem], content)
        return UploadPage([item.video_id for item in body.items], body.next_page_token)

    async def _fetch_list(self, resource: str, parameters: Mapping[str, str]) -> bytes:
        response = await fetch_response(
            f"{API_URL}/{resource}",
            parameters,
            transport=self._transport,
            # The key is sent in a header, because the HTTP client logs URLs.
            headers={"X-Goog-Api-Key": self._api_key.get_secret_value()},
        )
        if not response.is_success:
            reason = parse_error_reason(response.content)
            error_class = ERROR_CLASSES_BY_REASON.get(reason, SourceError)
            raise error_class(f"{resource}.list returned HTTP {response.status_code} ({reason})")
        return response.content
