"""Production entry point: `uvicorn underhook.main:app`."""

from underhook.app import create_app
from underhook.settings import Settings

app = create_app(Settings())
