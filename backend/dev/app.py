from pathlib import Path
from typing import Literal

from fastapi import FastAPI
from fastapi.middleware import Middleware
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.database import BACKEND_DIRECTORY, DevDatabaseSettings
from dev.feed.origin_middleware import RequestOriginMiddleware
from dev.feed.router import router as thumbnail_router
from dev.feed.source import FixtureSource
from dev.mailer import ConsoleMailer
from dev.mailer import router as sign_in_code_router
from underhook.app import create_app
from underhook.auth.rate_limit import RateLimits
from underhook.feed.youtube import create_youtube_source
from underhook.settings import Settings

# A constant, so that a device stays signed in when the dev server restarts.
DEV_JWT_SECRET = "underhook-dev-server-secret-0123456789"
DEV_MEDIA_DIRECTORY = BACKEND_DIRECTORY / ".media"
DEV_RATE_LIMITS = RateLimits(
    max_per_email_per_hour=10_000, max_per_email_per_day=10_000, max_per_network_per_hour=100_000
)


class DevFeedSettings(DevDatabaseSettings):
    dev_video_source: Literal["fixture", "youtube"] = "fixture"
    youtube_api_key: SecretStr | None = None


def create_dev_app(
    database_url: str, feed_settings: DevFeedSettings, media_directory: Path = DEV_MEDIA_DIRECTORY
) -> FastAPI:
    uses_youtube = feed_settings.dev_video_source == "youtube"
    app = create_app(
        Settings(
            database_url=database_url,
            feed_refresh_enabled=uses_youtube,
            jwt_secret=DEV_JWT_SECRET,
            media_directory=media_directory,
        ),
        create_youtube_source(feed_settings.youtube_api_key) if uses_youtube else FixtureSource(),
        ConsoleMailer(),
        rate_limits=DEV_RATE_LIMITS,
    )
    app.include_router(sign_in_code_router)
    app.include_router(thumbnail_router)
    # The last middleware is the innermost, so it receives each body before compression.
    app.user_middleware.append(Middleware(RequestOriginMiddleware))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
