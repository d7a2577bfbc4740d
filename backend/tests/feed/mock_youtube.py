"""A mock of YouTube's Atom feed and Data API, served through an HTTP transport."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from xml.sax.saxutils import escape

import httpx2
from pydantic import SecretStr

from underhook.feed.source import CuratedChannel
from underhook.feed.youtube import YouTubeSource

API_KEY = "mock-api-key"
BASE_TIME = datetime(2026, 5, 1, 10, tzinfo=UTC)
MAX_IDS_PER_REQUEST = 50


@dataclass
class MockVideo:
    id: str
    title: str = "Knee cut basics"
    description: str = "Three details."
    age_hours: int = 0
    link_path: str = "/watch?v="
    view_count: int = 100
    duration: str = "PT9M"
    is_vertical: bool = False
    made_for_kids: bool = False


@dataclass
class MockChannel:
    name: str
    section: str = "bjj"
    videos: list[MockVideo] = field(default_factory=list)
    # A response or an exception that replaces the Atom feed.
    feed_override: httpx2.Response | Exception | None = None


def build_atom_entry(video):
    published_at = BASE_TIME - timedelta(hours=video.age_hours)
    return f"""<entry>
      <yt:videoId>{escape(video.id)}</yt:videoId>
      <title>{escape(video.title)}</title>
      <link rel="alternate" href="https://www.youtube.com{video.link_path}{escape(video.id)}"/>
      <published>{published_at.isoformat()}</published>
      <media:group>
        <media:thumbnail url="https://images.example/{escape(video.id)}.jpg"/>
        <media:description>{escape(video.description)}</media:description>
        <media:community><media:statistics views="{video.view_count}"/></media:community>
      </media:group>
    </entry>"""


def build_atom_feed(*videos, channel_name="Guard Lab"):
    return f"""<?xml version="1.0" encoding="UTF-8"?>
    <feed xmlns="http://www.w3.org/2005/Atom" xmlns:media="http://search.yahoo.com/mrss/"
          xmlns:yt="http://www.youtube.com/xml/schemas/2015">
      <yt:channelId></yt:channelId>
      <title>{escape(channel_name)}</title>
      {"".join(map(build_atom_entry, videos))}
    </feed>""".encode()


def build_video_item(video):
    return {
        "id": video.id,
        "snippet": {
            "title": video.title,
            "description": video.description,
            "publishedAt": (BASE_TIME - timedelta(hours=video.age_hours)).isoformat(),
            "thumbnails": {"high": {"url": f"https://images.example/{video.id}.jpg"}},
        },
        "contentDetails": {"duration": video.duration},
        "status": {"madeForKids": video.made_for_kids},
        "player": {"embedWidth": "405" if video.is_vertical else "1280", "embedHeight": "720"},
    }


def build_api_error(status_code, reason):
    error = {"message": f"Consumer 'api_key:{API_KEY}' failed.", "errors": [{"reason": reason}]}
    return httpx2.Response(status_code, json={"error": error})


def resolve_override(override):
    if isinstance(override, Exception):
        raise override
    return override


class MockYouTube:
    def __init__(self):
        self.channels = {
            "guard": MockChannel("Guard Lab"),
            "pressure": MockChannel("Pressure Club"),
            "hips": MockChannel("Loose Hips", "mobility"),
        }
        self.feed_requests = []
        self.api_requests = []
        self.remaining_quota = 10_000
        # A response or an exception that replaces every Data API response.
        self.api_override = None
        # Responses or exceptions that each replace one page of uploads once, by page token.
        self.page_failures = {}
        # None lists every video in the Atom feed.
        self.atom_entry_count = None

    def add_video(self, video_id, channel_id="guard", **fields):
        video = MockVideo(video_id, **fields)
        self.channels[channel_id].videos.append(video)
        return video

    def create_source(self, api_key=None):
        channels = [
            CuratedChannel(id=channel_id, name=channel.name, section=channel.section)
            for channel_id, channel in self.channels.items()
        ]
        transport = httpx2.MockTransport(self.handle_request)
        return YouTubeSource(channels, api_key and SecretStr(api_key), transport)

    def handle_request(self, request):
        if request.url.path == "/feeds/videos.xml":
            return self.handle_feed_request(request)
        return self.handle_api_request(request)

    def handle_feed_request(self, request):
        self.feed_requests.append(request)
        channel = self.channels[request.url.params["channel_id"]]
        if channel.feed_override:
            return resolve_override(channel.feed_override)
        content = build_atom_feed(
            *channel.videos[: self.atom_entry_count], channel_name=channel.name
        )
        return httpx2.Response(200, content=content)

    def handle_api_request(self, request):
        self.api_requests.append(request)
        parameters = request.url.params
        ids = parameters.get("id", "").split(",")
        if self.api_override:
            return resolve_override(self.api_override)
        if request.headers.get("X-Goog-Api-Key") != API_KEY:
            return build_api_error(400, "keyInvalid")
        if len(ids) > MAX_IDS_PER_REQUEST:
            return build_api_error(400, "invalidFilters")
        if self.remaining_quota == 0:
            return build_api_error(403, "quotaExceeded")
        self.remaining_quota -= 1
        if request.url.path == "/youtube/v3/playlistItems":
            return self.handle_uploads_request(parameters)
        build_items = {
            "/youtube/v3/channels": self.build_channel_items,
            "/youtube/v3/videos": self.build_video_items,
        }[request.url.path]
        parts = {"id", *parameters["part"].split(",")}
        if "maxHeight" not in parameters:
            parts.discard("player")
        items = [
            {part: item[part] for part in parts} for item in build_items() if item["id"] in ids
        ]
        return httpx2.Response(200, json={"items": items} if items else {})

    def handle_uploads_request(self, parameters):
        if failure := self.page_failures.pop(parameters.get("pageToken"), None):
            return resolve_override(failure)
        channel = self.channels[parameters["playlistId"].removeprefix("UU")]
        videos = sorted(channel.videos, key=lambda video: video.age_hours)
        start_index = int(parameters.get("pageToken", 0))
        end_index = start_index + int(parameters.get("maxResults", 5))
        page = videos[start_index:end_index]
        body = {"items": [{"contentDetails": {"videoId": video.id}} for video in page]}
        if end_index < len(videos):
            body["nextPageToken"] = str(end_index)
        return httpx2.Response(200, json=body)

    def build_channel_items(self):
        return [
            {
                "id": channel_id,
                "snippet": {
                    "thumbnails": {"medium": {"url": f"https://images.example/{channel_id}"}}
                },
            }
            for channel_id in self.channels
        ]

    def build_video_items(self):
        return [
            build_video_item(video)
            for channel in self.channels.values()
            for video in channel.videos
        ]
