from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from dev.feed.fixture import FixtureChannel, FixtureVideo, load_fixture_channels
from dev.feed.origin_middleware import PLACEHOLDER_ORIGIN
from underhook.feed.source import ChannelFeed, CuratedChannel, SourceVideo, UploadPage, VideoDetails


def build_listing(channel: FixtureChannel, video: FixtureVideo) -> SourceVideo:
    return SourceVideo(
        id=video.id,
        title=video.title,
        description=f"{video.summary}\n\n{channel.description_footer}",
        thumbnail_url=f"{PLACEHOLDER_ORIGIN}/dev/thumbnails/{video.id}.jpg",
        published_at=datetime.now(UTC).replace(microsecond=0) - timedelta(hours=video.age_hours),
    )


class FixtureDetailsSource:
    async def fetch_avatar_urls(self, channel_ids: Sequence[str]) -> dict[str, str | None]:
        # The invented channels have no avatars, so the app shows their initials.
        return dict.fromkeys(channel_ids)

    async def fetch_video_details(self, video_ids: Sequence[str]) -> list[VideoDetails]:
        return [
            VideoDetails(build_listing(channel, video), video.duration_sec, is_short=False)
            for channel in load_fixture_channels()
            for video in channel.videos
            if video.id in video_ids
        ]

    async def fetch_upload_page(self, channel_id: str, page_token: str | None) -> UploadPage:
        # The channel's feed lists every video of the fixture.
        return UploadPage([], None)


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
        return ChannelFeed(
            channel.name, [build_listing(channel, video) for video in channel.videos]
        )
