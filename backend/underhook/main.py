"""Production entry point: `uvicorn underhook.main:app`."""

from underhook.app import create_app
from underhook.auth.mailer import SmtpMailer
from underhook.feed.youtube import create_youtube_source
from underhook.settings import Settings, SmtpSettings

settings = Settings()
app = create_app(
    settings, create_youtube_source(settings.youtube_api_key), SmtpMailer(SmtpSettings())
)
