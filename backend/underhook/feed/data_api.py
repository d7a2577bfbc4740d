"""Reads avatars, durations and availability from the YouTube Data API."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Generic, TypeVar

import httpx2
from pydantic import AliasPath, BaseModel, Field, SecretStr, ValidationError

from underhook.errors import format_validation_errors
from underhook.feed.http_client import fetch_response
from underhook.feed.source import SourceError

API_URL = "https://www.googleapis.com/youtube/v3"

ItemT = TypeVar("ItemT")


class ListBody(BaseModel, Generic[ItemT]):
    # Absent when none of the requested ids exists.
    items: list[ItemT] = []


class ErrorBody(BaseModel):
    # The error's message is not read, because it can quote the API key.
    reason: str = Field(validation_alias=AliasPath("error", "errors", 0, "reason"))


class ChannelItem(BaseModel):
    id: str
    avatar_url: str | None = Field(
        None, validation_alias=AliasPath("snippet", "thumbnails", "medium", "url")
    )


class VideoItem(BaseModel):
    id: str
    # Zero or absent for live and upcoming streams.
    duration: timedelta = Field(
        timedelta(), validation_alias=AliasPath("contentDetails", "duration")
    )
    privacy_status: str = Field("public", validation_alias=AliasPath("status", "privacyStatus"))
    embeddable: bool = Field(True, validation_alias=AliasPath("status", "embeddable"))
    live_status: str = Field("none", validation_alias=AliasPath("snippet", "liveBroadcastContent"))

    @property
    def is_playable(self) -> bool:
        is_public = self.privacy_status == "public"
        return is_public and self.embeddable and self.live_status != "upcoming"


def parse_items(body_type: type[ListBody[ItemT]], content: bytes) -> list[ItemT]:
    try:
        return body_type.model_validate_json(content).items
    except ValidationError as error:
        cause = format_validation_errors(error.errors())
        raise SourceError(f"The Data API response is invalid: {cause}") from None


def parse_avatar_urls(content: bytes) -> dict[str, str | None]:
    return {item.id: item.avatar_url for item in parse_items(ListBody[ChannelItem], content)}


def parse_durations(content: bytes) -> dict[str, int | None]:
    return {
        item.id: int(item.duration.total_seconds()) or None
        for item in parse_items(ListBody[VideoItem], content)
        if item.is_playable
    }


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
        return parse_avatar_urls(await self._fetch_list("channels", "snippet", channel_ids))

    async def fetch_durations(self, video_ids: Sequence[str]) -> dict[str, int | None]:
        content = await self._fetch_list("videos", "contentDetails,snippet,status", video_ids)
        return parse_durations(content)

    async def _fetch_list(self, resource: str, parts: str, ids: Sequence[str]) -> bytes:
        response = await fetch_response(
            f"{API_URL}/{resource}",
            {"part": parts, "id": ",".join(ids)},
            transport=self._transport,
            # The key is sent in a header, because the HTTP client logs URLs.
            headers={"X-Goog-Api-Key": self._api_key.get_secret_value()},
        )
        if not response.is_success:
            reason = parse_error_reason(response.content)
            raise SourceError(f"{resource}.list returned HTTP {response.status_code} ({reason})")
        return response.content
