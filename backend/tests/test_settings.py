import os
import subprocess
import sys

import pytest
from pydantic import ValidationError

from dev.database import BACKEND_DIRECTORY
from underhook.settings import Settings, SmtpSettings

SERVER_VALUES = {"database_url": "postgresql://localhost/underhook", "media_directory": "media"}
SMTP_VALUES = {"smtp_host": "mail.example.org", "mail_from": "codes@example.org"}


def test_jwt_secret_has_no_default(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "")

    with pytest.raises(ValidationError, match=r"jwt_secret\s+Field required"):
        Settings(**SERVER_VALUES)


@pytest.mark.parametrize("secret", ["0123456789abcdef0123456789abcde", "changeme" * 8])
def test_weak_jwt_secret_is_refused_without_being_printed(secret):
    with pytest.raises(ValidationError, match="JWT_SECRET must be") as error_info:
        Settings(**SERVER_VALUES, jwt_secret=secret)

    assert secret not in str(error_info.value)


def test_smtp_uses_starttls_by_default():
    assert SmtpSettings(**SMTP_VALUES).smtp_security == "starttls"


def test_smtp_username_needs_a_password():
    with pytest.raises(ValidationError, match="SMTP_PASSWORD"):
        SmtpSettings(**SMTP_VALUES, smtp_username="mailer")


def test_smtp_password_must_be_ascii():
    with pytest.raises(ValidationError, match="ASCII"):
        SmtpSettings(**SMTP_VALUES, smtp_username="mailer", smtp_password="contraseña")


def test_server_with_several_workers_exits_without_a_strong_secret():
    command = [sys.executable, "-m", "uvicorn", "underhook.main:app", "--port=0", "--workers=2"]
    environment = {**os.environ, "JWT_SECRET": "weak"}

    result = subprocess.run(
        command, cwd=BACKEND_DIRECTORY, env=environment, capture_output=True, timeout=60
    )

    assert b"JWT_SECRET must be" in result.stderr
