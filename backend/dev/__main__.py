"""Dev entry point: `python -m dev`."""

import argparse
import asyncio
import signal
import sys
from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn

from dev.app import DEV_MEDIA_DIRECTORY, DevFeedSettings, create_dev_app
from dev.database import DatabaseSetupError, get_database_url, prepare_database
from dev.feed.source import FixtureSource
from underhook.feed.command import force_refresh
from underhook.settings import load_settings_or_exit


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description="Run the Underhook dev server.")
    parser.add_argument(
        "--host", default="0.0.0.0", help="the default is reachable from a phone on the network"
    )
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--temporary-database",
        metavar="SUFFIX",
        default="",
        help="recreate and use the database of DATABASE_URL with SUFFIX appended to its name,"
        " and keep photos in a temporary directory",
    )
    return parser.parse_args()


@contextmanager
def create_temporary_media_directory() -> Iterator[Path]:
    # uvicorn raises SIGTERM again after its shutdown, and the default handler skips cleanup.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with TemporaryDirectory(prefix="underhook-media-") as directory:
        yield Path(directory)


def main() -> None:
    arguments = parse_arguments()
    database_url = get_database_url(arguments.temporary_database)
    try:
        prepare_database(database_url, recreate=bool(arguments.temporary_database))
    except DatabaseSetupError as error:
        sys.exit(str(error))
    feed_settings = load_settings_or_exit(DevFeedSettings)
    if feed_settings.dev_video_source == "fixture":
        # The feed is complete before the server answers its first request.
        asyncio.run(force_refresh(database_url, FixtureSource()))
    with (
        create_temporary_media_directory()
        if arguments.temporary_database
        else nullcontext(DEV_MEDIA_DIRECTORY)
    ) as media_directory:
        app = create_dev_app(database_url, feed_settings, media_directory)
        uvicorn.run(app, host=arguments.host, port=arguments.port)


if __name__ == "__main__":
    main()
