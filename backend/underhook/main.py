"""Production entry point: `uvicorn underhook.main:app`."""

import logging

from underhook.app import create_app
from underhook.auth.mailer import SmtpMailer
from underhook.feed.youtube import create_youtube_source
from underhook.settings import ProductionSettings, load_settings_or_exit

logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
settings = load_settings_or_exit(ProductionSettings)
app = create_app(settings, create_youtube_source(settings.youtube_api_key), SmtpMailer(settings))
