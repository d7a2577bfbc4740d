from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from dev.feed.fixture import load_fixture_channels
from dev.feed.origin_middleware import PLACEHOLDER_ORIGIN
from underhook.feed.source import ChannelFeed, CuratedChannel, SourceVideo


class FixtureDetailsSource:
    async def fetch_avatar_urls(self, channel_ids: Sequence[str]) -> dict[str, str | None]:
        # The invented channels have no avatars, so the app shows their initials.
        return dict.fromkeys(channel_ids)

    async def fetch_durations(self, video_ids: Sequence[str]) -> dict[str, int | None]:
        return {
            video.id: video.duration_sec
            for channel in load_fixture_channels()
            for video in channel.videos
            if video.id in video_ids
        }


class FixtureSource:
    """A video source that needs no network. Publication times are relative to the fetch."""

    def __init__(self) -> None:
        self.channels = [
            CuratedChannel(id=channel.id, name=channel.name, section=channel.section)
            for channel in load_fixture_channels()
        ]
        self.details_source = FixtureDetailsSource()

    async def fetch_channel_feed(self, channel_id: str) -> ChannelFeed:
        channel = next(channel for channel in load_fixture_channels() if channel.id == channel_id)
        now = datetime.now(UTC).replace(microsecond=0)
        videos = [
            SourceVideo(
                id=video.id,
                title=video.title,
                description=f"{video.summary}\n\n{channel.description_footer}",
                thumbnail_url=f"{PLACEHOLDER_ORIGIN}/dev/thumbnails/{video.id}.jpg",
                published_at=now - timedelta(hours=video.age_hours),
            )
            for video in channel.videos
        ]
        return ChannelFeed(channel.name, videos)
