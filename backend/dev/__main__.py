"""Dev entry point: `python -m dev`."""

import argparse
import asyncio
import sys

import uvicorn

from dev.app import DevFeedSettings, create_dev_app
from dev.database import DatabaseSetupError, get_database_url, prepare_database
from dev.feed.source import FixtureSource
from underhook.feed.command import force_refresh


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
        help="recreate and use the database of DATABASE_URL with SUFFIX appended to its name",
    )
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    database_url = get_database_url(arguments.temporary_database)
    try:
        prepare_database(database_url, recreate=bool(arguments.temporary_database))
    except DatabaseSetupError as error:
        sys.exit(str(error))
    feed_settings = DevFeedSettings()
    if feed_settings.dev_video_source == "fixture":
        # The feed is complete before the server answers its first request.
        asyncio.run(force_refresh(database_url, FixtureSource()))
    app = create_dev_app(database_url, feed_settings)
    uvicorn.run(app, host=arguments.host, port=arguments.port)


if __name__ == "__main__":
    main()
