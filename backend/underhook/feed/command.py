"""The `underhook-refresh-feed` command, which refreshes every channel immediately."""

import asyncio
import logging
import sys

from underhook.database import create_database_engine, exit_on_database_error
from underhook.feed.refresh import RefreshInProgressError, RefreshResult, refresh_feed
from underhook.feed.source import VideoSource
from underhook.feed.youtube import create_youtube_source
from underhook.settings import FeedSettings, load_settings_or_exit


async def force_refresh(database_url: str, source: VideoSource) -> RefreshResult:
    engine = create_database_engine(database_url)
    try:
        return await refresh_feed(engine, source, force=True)
    finally:
        await engine.dispose()


def run_command(database_url: str, source: VideoSource) -> None:
    """Refresh the feed, print a summary and exit with status 1 if any part failed."""
    try:
        with exit_on_database_error():
            result = asyncio.run(force_refresh(database_url, source))
    except RefreshInProgressError as error:
        sys.exit(str(error))
    print(f"Refreshed {result.refreshed_channel_count} of {len(source.channels)} channels")
    if result.failed_channel_count or result.details_failed:
        sys.exit(1)


def main() -> None:
    logging.basicConfig(format="%(levelname)s: %(message)s")
    settings = load_settings_or_exit(FeedSettings)
    run_command(settings.database_url, create_youtube_source(settings.youtube_api_key))


if __name__ == "__main__":
    main()
