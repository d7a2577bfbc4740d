import asyncio

import pytest

from underhook.database import create_database_engine
from underhook.feed.refresh import refresh_feed


@pytest.fixture
def run_refresh(database_url, youtube):
    """A function that refreshes the test database from the current state of `youtube`."""
    engine = create_database_engine(database_url)
    with asyncio.Runner() as runner:

        def run_refresh(*, api_key=None, force=False):
            return runner.run(refresh_feed(engine, youtube.create_source(api_key), force=force))

        yield run_refresh
        runner.run(engine.dispose())


@pytest.fixture
def video_per_channel(youtube):
    """Gives each channel a video, because a channel without any is always due."""
    for channel_id in youtube.channels:
        youtube.add_video(f"{channel_id}-video", channel_id)
