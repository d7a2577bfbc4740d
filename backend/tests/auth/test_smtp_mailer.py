import re
from threading import Thread

import pytest

from tests.auth.smtp_server import HOST, PASSWORD, USERNAME, SmtpServer, create_tls_context
from tests.device import EMAIL, get_error, request_code, verify_code
from underhook.auth.mailer import SmtpMailer
from underhook.settings import SmtpSettings

SENDER = "Underhook <codes@example.org>"
TLS_MODES = ["starttls", "tls"]


@pytest.fixture(scope="module")
def certificates(tmp_path_factory):
    """The path and server context of a certificate for HOST and of one for another host."""
    directory = tmp_path_factory.mktemp("certificates")
    alt_names = {"matching": f"IP:{HOST}", "other_host": "DNS:mail.example.org"}
    return {
        name: (directory / name, create_tls_context(directory / name, alt_name))
        for name, alt_name in alt_names.items()
    }


@pytest.fixture
def security():
    return "starttls"


@pytest.fixture
def served_certificate():
    return "matching"


@pytest.fixture
def trusted_certificate(served_certificate):
    return served_certificate


@pytest.fixture
def overrides():
    return {}


@pytest.fixture
def smtp_server(security, certificates, served_certificate):
    _, tls_context = certificates[served_certificate]
    with SmtpServer(security, tls_context) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def mailer(smtp_server, security, certificates, trusted_certificate, overrides, monkeypatch):
    certificate_path, _ = certificates[trusted_certificate]
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    values = {
        "smtp_host": HOST,
        "smtp_port": smtp_server.server_address[1],
        "smtp_security": security,
        "smtp_username": USERNAME,
        "smtp_password": PASSWORD,
        "mail_from": SENDER,
    }
    return SmtpMailer(SmtpSettings(**values | overrides))


@pytest.mark.parametrize("security", [*TLS_MODES, "none"])
def test_mailed_code_signs_in(client, smtp_server):
    request_code(client)

    [message] = smtp_server.messages
    [code] = re.findall(r"\d{6}", message.get_content())
    assert verify_code(client, code).status_code == 200


def test_mail_goes_only_to_the_normalized_address(client, smtp_server):
    request_code(client, f" {EMAIL.upper()} ")

    [message] = smtp_server.messages
    assert smtp_server.recipients == [f"<{EMAIL}>"]
    assert (message["From"], message["To"]) == (SENDER, EMAIL)


@pytest.mark.parametrize(
    ("security", "expected_verbs"), [("starttls", ["EHLO", "STARTTLS"]), ("tls", [])]
)
def test_password_and_code_are_encrypted(client, smtp_server, expected_verbs):
    request_code(client).raise_for_status()

    assert smtp_server.plaintext_verbs == expected_verbs


@pytest.mark.parametrize("security", TLS_MODES)
@pytest.mark.parametrize("trusted_certificate", ["other_host"])
def test_untrusted_certificate_is_refused(client, caplog):
    assert get_error(request_code(client)) == (503, "mail_failed")
    assert "CERTIFICATE_VERIFY_FAILED" in caplog.text


@pytest.mark.parametrize("security", TLS_MODES)
@pytest.mark.parametrize("served_certificate", ["other_host"])
def test_trusted_certificate_of_another_host_is_refused(client, caplog):
    assert get_error(request_code(client)) == (503, "mail_failed")
    assert "mismatch" in caplog.text


def test_server_without_starttls_receives_no_password_or_code(client, smtp_server):
    smtp_server.security = "none"

    assert get_error(request_code(client)) == (503, "mail_failed")
    assert smtp_server.plaintext_verbs == ["EHLO"]


@pytest.mark.parametrize("overrides", [{"smtp_password": "incorrect password"}])
def test_refused_password_is_a_503(client):
    assert get_error(request_code(client)) == (503, "mail_failed")


@pytest.mark.parametrize("overrides", [{"smtp_username": None, "smtp_password": None}])
def test_credentials_are_optional(client):
    assert request_code(client).status_code == 202


def test_unresponsive_server_is_a_503(client, smtp_server, monkeypatch):
    monkeypatch.setattr("underhook.auth.mailer.SMTP_TIMEOUT_SEC", 0.1)
    smtp_server.shutdown()

    assert get_error(request_code(client)) == (503, "mail_failed")


def test_refused_recipient_is_logged_without_the_address(client, smtp_server, caplog):
    smtp_server.accepts_recipients = False

    request_code(client)

    assert "Unknown mailbox" in caplog.text
    assert EMAIL not in caplog.text
