"""Writes openapi.json, from which the app's API types are generated."""

import json

from dev.app import DevFeedSettings, create_dev_app
from dev.database import BACKEND_DIRECTORY, get_database_url

if __name__ == "__main__":
    schema = create_dev_app(get_database_url(), DevFeedSettings()).openapi()
    (BACKEND_DIRECTORY / "openapi.json").write_text(json.dumps(schema, indent=2) + "\n")
