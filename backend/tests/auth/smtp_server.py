"""An SMTP server on loopback, with STARTTLS, implicit TLS and AUTH PLAIN."""

import ssl
from base64 import b64decode
from contextlib import ExitStack, suppress
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address
from socketserver import BaseRequestHandler, TCPServer

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

HOST = "127.0.0.1"
USERNAME = "mailer"
PASSWORD = "correct password"


def generate_certificate():
    """Return a private key and its self-signed certificate for HOST only, as PEM."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=SMTP test server")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), critical=False
        )
        .sign(key, SHA256())
    )
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return key_pem + certificate.public_bytes(Encoding.PEM)


class SmtpServer(TCPServer):
    def __init__(self, security, certificate_path):
        super().__init__((HOST, 0), SmtpHandler)
        self.security = security
        self.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.tls_context.load_cert_chain(certificate_path)
        self.accepts_recipients = True
        self.plaintext_verbs = []
        self.recipients = []
        self.messages = []


class SmtpHandler(BaseRequestHandler):
    def handle(self):
        with suppress(OSError), ExitStack() as self.stack:
            self.reader = self.stack.enter_context(self.request.makefile("rb"))
            if self.server.security == "tls":
                self.start_tls()
            self.send_reply("220 Ready")
            while line := self.reader.readline():
                verb, _, argument = line.decode().strip().partition(" ")
                self.handle_command(verb.upper(), argument)

    def handle_command(self, verb, argument):
        if not isinstance(self.request, ssl.SSLSocket):
            self.server.plaintext_verbs.append(verb)
        match verb:
            case "EHLO" if self.server.security == "starttls":
                self.send_reply("250-Hello\r\n250-STARTTLS\r\n250 AUTH PLAIN")
            case "EHLO":
                self.send_reply("250-Hello\r\n250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 Ready")
                self.start_tls()
            case "AUTH" if b64decode(argument.split()[1]).decode() == f"\0{USERNAME}\0{PASSWORD}":
                self.send_reply("235 Authenticated")
            case "AUTH":
                self.send_reply("535 Authentication failed")
            case "RCPT" if self.server.accepts_recipients:
                self.server.recipients.append(argument.partition(":")[2])
                self.send_reply("250 OK")
            case "RCPT":
                self.send_reply(f"550 Unknown mailbox {argument}")
            case "DATA":
                self.send_reply("354 Continue")
                content = b"".join(iter(self.reader.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
                self.send_reply("250 Queued")
            case "QUIT":
                self.send_reply("221 Closing")
            case _:
                self.send_reply("250 OK")

    def start_tls(self):
        tls_socket = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.request = self.stack.enter_context(tls_socket)
        self.reader = self.stack.enter_context(tls_socket.makefile("rb"))

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())
