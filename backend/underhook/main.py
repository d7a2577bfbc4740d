"""Production entry point: `uvicorn underhook.main:app`."""

import sys

from pydantic import ValidationError

from underhook.app import create_app
from underhook.auth.mailer import SmtpMailer
from underhook.feed.youtube import create_youtube_source
from underhook.settings import Settings, SmtpSettings

# uvicorn keeps restarting a worker that exits with any other status.
STARTUP_FAILURE_STATUS = 3

try:
    settings, smtp_settings = Settings(), SmtpSettings()
except ValidationError as error:
    print(f"Invalid environment variables: {error}", file=sys.stderr)
    sys.exit(STARTUP_FAILURE_STATUS)

app = create_app(
    settings, create_youtube_source(settings.youtube_api_key), SmtpMailer(smtp_settings)
)
