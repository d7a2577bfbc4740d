from collections.abc import Sequence
from importlib.resources import files

import httpx2
from pydantic import SecretStr, TypeAdapter

from underhook.feed.atom import parse_atom_feed, parse_channel_name
from underhook.feed.data_api import YouTubeDetailsSource
from underhook.feed.http_client import fetch_response
from underhook.feed.source import ChannelFeed, CuratedChannel, SourceError

ATOM_FEED_URL = "https://www.youtube.com/feeds/videos.xml"


class YouTubeSource:
    """Reads videos from the public Atom feeds and, given `api_key`, details from the Data API."""

    def __init__(
        self,
        channels: Sequence[CuratedChannel],
        api_key: SecretStr | None,
        transport: httpx2.AsyncBaseTransport | None = None,
    ) -> None:
        self.channels = channels
        self.details_source = YouTubeDetailsSource(api_key, transport) if api_key else None
        self._transport = transport

    async def fetch_channel_feed(self, channel_id: str) -> ChannelFeed:
        response = await fetch_response(
            ATOM_FEED_URL, {"channel_id": channel_id}, transport=self._transport
        )
        if not response.is_success:
            raise SourceError(f"The Atom feed returned HTTP {response.status_code}")
        return ChannelFeed(parse_channel_name(response.content), parse_atom_feed(response.content))


def create_youtube_source(api_key: SecretStr | None) -> YouTubeSource:
    """Return the source for the curated channels in channels.json."""
    content = files("underhook.feed").joinpath("channels.json").read_bytes()
    return YouTubeSource(TypeAdapter(list[CuratedChannel]).validate_json(content), api_key)
