from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from http import HTTPStatus

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from underhook.account.quota import DEFAULT_QUOTA, Quota
from underhook.account.router import router as account_router
from underhook.auth.mailer import Mailer
from underhook.auth.rate_limit import DEFAULT_RATE_LIMITS, RateLimits
from underhook.auth.router import router as auth_router
from underhook.body_limit import MAX_BODY_BYTES, JsonBodyLimitMiddleware
from underhook.cleanup import schedule_cleanup
from underhook.database import create_database_engine
from underhook.errors import add_exception_handlers, build_error_responses
from underhook.feed.router import router as feed_router
from underhook.feed.scheduler import schedule_feed_refresh
from underhook.feed.source import VideoSource
from underhook.health.router import router as health_router
from underhook.live.listener import EventListener
from underhook.live.router import router as live_router
from underhook.media.router import router as media_router
from underhook.media.storage import MediaStorage
from underhook.settings import Settings
from underhook.sync.router import router as sync_router


def create_app(
    settings: Settings,
    video_source: VideoSource,
    mailer: Mailer,
    *,
    rate_limits: RateLimits = DEFAULT_RATE_LIMITS,
    quota: Quota = DEFAULT_QUOTA,
) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    event_listener = EventListener(settings.database_url)
    media_storage = MediaStorage(settings.media_directory)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        media_storage.prepare_root_directory()
        async with AsyncExitStack() as stack:
            stack.push_async_callback(engine.dispose)
            await stack.enter_async_context(event_listener.run_in_background())
            await stack.enter_async_context(schedule_cleanup(engine, media_storage))
            if settings.feed_refresh_enabled:
                await stack.enter_async_context(schedule_feed_refresh(engine, video_source))
            yield

    app = FastAPI(
        title="Underhook API",
        version="1.1.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses=build_error_responses(
            HTTPStatus.UNPROCESSABLE_ENTITY, HTTPStatus.SERVICE_UNAVAILABLE
        ),
    )
    app.state.engine = engine
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.rate_limits = rate_limits
    app.state.quota = quota
    app.state.event_listener = event_listener
    app.state.media_storage = media_storage
    app.add_middleware(JsonBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    # Higher levels take up to three times as long to make a feed page a tenth smaller.
    app.add_middleware(GZipMiddleware, compresslevel=1)
    add_exception_handlers(app)
    app.include_router(account_router)
    app.include_router(auth_router)
    app.include_router(feed_router)
    app.include_router(health_router)
    app.include_router(live_router)
    app.include_router(media_router)
    app.include_router(sync_router)
    return app
