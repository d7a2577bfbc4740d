"""Dev entry point: `python -m dev`."""

import argparse
import sys

import uvicorn

from dev.app import create_dev_app
from dev.database import DatabaseSetupError, get_database_url, prepare_database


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
    uvicorn.run(create_dev_app(database_url), host=arguments.host, port=arguments.port)


if __name__ == "__main__":
    main()
