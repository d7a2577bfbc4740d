"""A client-side timeout for PostgreSQL, because a frozen server cannot enforce its own."""

import asyncio
import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from contextvars import ContextVar
from typing import Any, TypeVar

import psycopg
from psycopg.abc import PQGen

RESPONSE_TIMEOUT_SEC = 5
BULK_RESPONSE_TIMEOUT_SEC = 300

ResultT = TypeVar("ResultT")

timeout_override_sec: ContextVar[float] = ContextVar("timeout_override_sec")


@contextmanager
def allow_bulk_statements() -> Iterator[None]:
    """Apply BULK_RESPONSE_TIMEOUT_SEC to statements whose duration grows with the stored data."""
    token = timeout_override_sec.set(BULK_RESPONSE_TIMEOUT_SEC)
    try:
        yield
    finally:
        timeout_override_sec.reset(token)


class TimeoutConnection(psycopg.AsyncConnection[Any]):
    """Raises OperationalError when a ping, statement or commit gets no response in time."""

    async def wait(
        self, gen: PQGen[ResultT], interval: float = 0.1, timeout: float | None = None
    ) -> ResultT:
        # With asyncio.timeout(), psycopg would wait 10 s more for the server to cancel the query.
        timer = asyncio.get_running_loop().call_later(
            timeout_override_sec.get(RESPONSE_TIMEOUT_SEC), self._shut_down_socket
        )
        try:
            return await super().wait(gen, interval, timeout)
        finally:
            timer.cancel()

    def _shut_down_socket(self) -> None:
        with socket.socket(fileno=socket.dup(self.fileno())) as duplicate, suppress(OSError):
            duplicate.shutdown(socket.SHUT_RDWR)
