import runpy

import pytest
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from underhook.database import build_connect_arguments
from underhook.settings import (
    DatabaseSettings,
    ProductionSettings,
    Settings,
    SmtpSettings,
    load_settings_or_exit,
)

SERVER_VALUES = {"database_url": "postgresql://localhost/underhook", "media_directory": "media"}
SMTP_VALUES = {"smtp_host": "mail.example.org", "mail_from": "codes@example.org"}


def test_jwt_secret_has_no_default(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "")

    with pytest.raises(ValidationError, match=r"jwt_secret\s+Field required"):
        Settings(**SERVER_VALUES)


@pytest.mark.parametrize("secret", ["0123456789abcdef0123456789abcde", "changeme" * 8])
def test_weak_jwt_secret_is_refused_without_being_printed(secret):
    with pytest.raises(ValidationError, match="at least 32 random characters") as error_info:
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


def test_every_missing_variable_is_named(monkeypatch, capsys):
    names = ["DATABASE_URL", "JWT_SECRET", "MAIL_FROM", "MEDIA_DIRECTORY", "SMTP_HOST"]
    for name in names:
        monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit):
        load_settings_or_exit(ProductionSettings)

    lines = sorted(capsys.readouterr().err.splitlines())
    assert lines == [f"Invalid {name}: Field required" for name in names]


@pytest.mark.parametrize(
    "url",
    ["postgresql+psycopg://ana:hunter2@localhost/db", "postgresql://ana:hunter2%@localhost/db"],
)
def test_invalid_database_url_is_refused_without_being_printed(url):
    with pytest.raises(ValidationError) as error_info:
        DatabaseSettings(database_url=url)

    assert "hunter2" not in str(error_info.value)


@pytest.mark.parametrize(
    ("url", "expected_host"),
    [
        ("postgresql:///db", None),
        ("postgresql://ana@/db?host=/run/postgresql", "/run/postgresql"),
        ("postgresql://%2Frun%2Fpostgresql/db", "/run/postgresql"),
        ("postgres://primary:5432,standby:5433/db", "primary,standby"),
    ],
)
def test_database_url_can_name_a_socket_or_several_hosts(url, expected_host):
    settings = DatabaseSettings(database_url=url)

    assert build_connect_arguments(settings.database_url).get("host") == expected_host


def test_weak_jwt_secret_ends_the_server_with_the_status_that_uvicorn_does_not_retry(
    monkeypatch, capsys
):
    monkeypatch.setenv("JWT_SECRET", "weak")

    with pytest.raises(SystemExit) as error_info:
        runpy.run_module("underhook.main")

    assert error_info.value.code == STARTUP_FAILURE
    assert "Invalid JWT_SECRET" in capsys.readouterr().err
