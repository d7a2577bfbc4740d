import asyncio
import logging
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from http import HTTPStatus
from typing import Protocol

from underhook.auth.codes import CODE_TTL
from underhook.errors import DomainError
from underhook.schemas import ErrorCode
from underhook.settings import SmtpSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SEC = 10
MAX_CONNECTION_COUNT = 40
DEFAULT_PORTS = {"starttls": 587, "tls": 465, "none": 25}


class MailError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.MAIL_FAILED


class Mailer(Protocol):
    async def send_code(self, email: str, code: str) -> None:
        """Deliver `code` to `email`, or raise MailError."""


def build_message(sender: str, recipient: str, code: str) -> EmailMessage:
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = f"{code} is your Underhook sign-in code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(
        f"Your Underhook sign-in code is {code}\n\n"
        f"Enter it in the app within {CODE_TTL // timedelta(minutes=1)} minutes. It works once.\n\n"
        "If you didn't ask for a code, you can ignore this email.\n"
    )
    return message


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # smtplib's own default context verifies neither the certificate nor the host name.
        self._tls_context = ssl.create_default_context()
        # An unresponsive SMTP server must not occupy the shared threads that uploads use.
        self._executor = ThreadPoolExecutor(MAX_CONNECTION_COUNT)

    async def send_code(self, email: str, code: str) -> None:
        message = build_message(self._settings.mail_from, email, code)
        try:
            await asyncio.get_running_loop().run_in_executor(
                self._executor, self._send_message, message, email
            )
        except OSError as error:
            # A server's reply can quote the recipient.
            cause = repr(error).replace(email, "<recipient>")
            logger.error("Cannot send mail through %s: %s", self._settings.smtp_host, cause)
            raise MailError("The sign-in code could not be sent") from error

    def _open_connection(self) -> smtplib.SMTP:
        host = self._settings.smtp_host
        port = self._settings.smtp_port or DEFAULT_PORTS[self._settings.smtp_security]
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SEC, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SEC)

    def _send_message(self, message: EmailMessage, recipient: str) -> None:
        settings = self._settings
        with closing(self._open_connection()) as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message, to_addrs=[recipient])
            # The server has accepted the message, so a failed QUIT is not a failed delivery.
            with suppress(OSError):
                connection.quit()
