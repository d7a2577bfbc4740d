from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from http import HTTPStatus

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from underhook.database import create_database_engine
from underhook.errors import add_exception_handlers, build_error_responses
from underhook.feed.router import router as feed_router
from underhook.feed.scheduler import schedule_feed_refresh
from underhook.feed.source import VideoSource
from underhook.health.router import router as health_router
from underhook.settings import Settings


def create_app(settings: Settings, video_source: VideoSource) -> FastAPI:
    engine = create_database_engine(str(settings.database_url))
    read_engine = create_database_engine(str(settings.database_url), autocommit=True)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            stack.push_async_callback(engine.dispose)
            stack.push_async_callback(read_engine.dispose)
            if settings.feed_refresh_enabled:
                await stack.enter_async_context(schedule_feed_refresh(engine, video_source))
            yield

    app = FastAPI(
        title="Underhook API",
        version="1.0.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses=build_error_responses(
            HTTPStatus.UNPROCESSABLE_ENTITY, HTTPStatus.SERVICE_UNAVAILABLE
        ),
    )
    app.state.engine = engine
    app.state.read_engine = read_engine
    # Higher levels take up to three times as long to make a feed page a tenth smaller.
    app.add_middleware(GZipMiddleware, compresslevel=1)
    add_exception_handlers(app)
    # Routers are matched in order, so the most requested one comes first.
    app.include_router(feed_router)
    app.include_router(health_router)
    return app
