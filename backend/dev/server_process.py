"""Runs a server in a child process, for the tests and the benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from dev.app import DEV_JWT_SECRET
from dev.database import BACKEND_DIRECTORY

HOST = "127.0.0.1"
STARTUP_TIMEOUT_SEC = 20


@dataclass(frozen=True)
class Server:
    port: int
    process: subprocess.Popen[bytes]

    @property
    def url(self) -> str:
        return f"http://{HOST}:{self.port}"

    def wait_until_listening(self) -> None:
        deadline = time.monotonic() + STARTUP_TIMEOUT_SEC
        while self.process.poll() is None and time.monotonic() < deadline:
            with suppress(ConnectionRefusedError), socket.create_connection((HOST, self.port)):
                return
            time.sleep(0.05)
        raise RuntimeError(f"The server did not start on port {self.port}")

    def measure_memory_mb(self) -> float:
        command = ["ps", "-o", "rss=", "-p", str(self.process.pid)]
        return int(subprocess.check_output(command)) / 1024


@contextmanager
def run_server(app_path: str, database_url: str, media_directory: Path) -> Iterator[Server]:
    """Serve the app at `app_path` (module:attribute), with one worker on a free port."""
    with socket.create_server((HOST, 0)) as free_socket:
        port = free_socket.getsockname()[1]
    command = [sys.executable, "-m", "uvicorn", app_path]
    options = [f"--host={HOST}", f"--port={port}", "--workers=1", "--log-level=warning"]
    environment = {
        **os.environ,
        "DATABASE_URL": database_url,
        "FEED_REFRESH_ENABLED": "false",
        "JWT_SECRET": DEV_JWT_SECRET,
        "MAIL_FROM": "underhook@example.com",
        "MEDIA_DIRECTORY": str(media_directory),
        "SMTP_HOST": HOST,
    }
    with subprocess.Popen(command + options, cwd=BACKEND_DIRECTORY, env=environment) as process:
        try:
            server = Server(port, process)
            server.wait_until_listening()
            yield server
        finally:
            process.terminate()
