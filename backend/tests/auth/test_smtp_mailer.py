import re
from concurrent.futures import ThreadPoolExecutor
from threading import Thread

import pytest

from tests.auth.smtp_server import HOST, PASSWORD, USERNAME, SmtpServer, generate_certificate
from tests.builders import PHOTO_KEY, build_image
from tests.device import EMAIL, Device, get_error, request_code, verify_code
from tests.waiting import wait_until
from underhook.auth.mailer import SmtpMailer
from underhook.settings import SmtpSettings

SENDER = "Underhook <codes@example.org>"
TLS_MODES = ["starttls", "tls"]


def read_code(smtp_server):
    [message] = smtp_server.messages
    [code] = re.findall(r"\d{6}", message.get_content())
    return code


@pytest.fixture
def security():
    return "starttls"


@pytest.fixture
def is_certificate_trusted():
    return True


@pytest.fixture
def overrides():
    return {}


@pytest.fixture
def certificate_path(tmp_path):
    path = tmp_path / "smtp.pem"
    path.write_bytes(generate_certificate())
    return path


@pytest.fixture
def smtp_server(security, certificate_path):
    with SmtpServer(security, certificate_path) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def mailer(smtp_server, security, certificate_path, is_certificate_trusted, overrides, monkeypatch):
    if is_certificate_trusted:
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

    assert verify_code(client, read_code(smtp_server)).status_code == 200


def test_mail_goes_only_to_the_normalized_email(client, smtp_server):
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
@pytest.mark.parametrize("is_certificate_trusted", [False])
def test_untrusted_certificate_is_refused(client, caplog):
    assert get_error(request_code(client)) == (503, "mail_failed")
    assert "CERTIFICATE_VERIFY_FAILED" in caplog.text


@pytest.mark.parametrize("security", TLS_MODES)
@pytest.mark.parametrize("overrides", [{"smtp_host": "localhost"}])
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


def test_upload_does_not_wait_for_an_unresponsive_server(client, smtp_server, database):
    request_code(client)
    device = Device(client, verify_code(client, read_code(smtp_server)).json()["token"])
    smtp_server.shutdown()
    # Starlette has 40 shared threads, and uses them for an upload of more than 1 MB.
    emails = [f"user{index}@example.com" for index in range(45)]

    with ThreadPoolExecutor(len(emails)) as executor, smtp_server.socket:
        requests = [executor.submit(request_code, client, email) for email in emails]
        wait_until(lambda: database.execute("SELECT FROM code_request").rowcount > len(emails))

        device.upload_photo(PHOTO_KEY, build_image().ljust(1_500_000)).raise_for_status()

        assert not any(request.done() for request in requests)


def test_refused_recipient_is_logged_without_the_email(client, smtp_server, caplog):
    smtp_server.accepts_recipients = False

    request_code(client)

    assert "Unknown mailbox" in caplog.text
    assert EMAIL not in caplog.text
