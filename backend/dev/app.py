from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from underhook.app import create_app
from underhook.settings import Settings


def create_dev_app(database_url: str) -> FastAPI:
    app = create_app(Settings(database_url=database_url))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
