import asyncio
from contextlib import closing, suppress
from threading import Event

import pytest
from anyio.from_thread import start_blocking_portal
from sqlalchemy.exc import TimeoutError as DatabaseTimeoutError

from dev.server_process import HOST
from tests.device import get_error, request_code
from underhook.database import POOL_SIZE, create_database_engine, open_transaction


@pytest.fixture
def frozen():
    """While this event is set, the proxy accepts connections and forwards no data."""
    return Event()


@pytest.fixture
def database_url(database_url, database, frozen):
    """The URL of the test database behind a loopback proxy."""

    async def forward_data(reader, writer):
        with closing(writer), suppress(ConnectionError):
            while data := await reader.read(65_536):
                if not frozen.is_set():
                    writer.write(data)

    async def serve_client(client_reader, client_writer):
        host, port = database.info.host, database.info.port
        reader, writer = await (
            asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}")
            if host.startswith("/")
            else asyncio.open_connection(host, port)
        )
        await asyncio.gather(
            forward_data(client_reader, writer), forward_data(reader, client_writer)
        )

    with start_blocking_portal() as portal:
        server = portal.call(asyncio.start_server, serve_client, HOST, 0)
        separator = "&" if "?" in database_url else "?"
        yield f"{database_url}{separator}host={HOST}&port={server.sockets[0].getsockname()[1]}"
        portal.call(server.close)


@pytest.fixture
def frozen_database(device, frozen, monkeypatch):
    monkeypatch.setattr("underhook.database.TRANSACTION_TIMEOUT_SEC", 0.1)
    frozen.set()


@pytest.mark.parametrize(
    "send_request",
    [
        pytest.param(lambda device: device.client.get("/health"), id="health"),
        pytest.param(lambda device: device.client.get("/feed?section=bjj"), id="feed"),
        pytest.param(lambda device: device.request_sync(), id="sync"),
        pytest.param(lambda device: request_code(device.client), id="sign-in"),
    ],
)
def test_request_returns_503(device, frozen_database, send_request):
    assert get_error(send_request(device)) == (503, "database_unavailable")


def test_timed_out_requests_release_their_connections(client, frozen_database, frozen, monkeypatch):
    for _ in range(POOL_SIZE):
        client.get("/health")
    frozen.clear()
    monkeypatch.undo()

    assert client.get("/health").status_code == 200


@pytest.mark.parametrize("statement_count", [0, 1], ids=["commit", "statement"])
def test_freeze_inside_a_transaction_times_out(database_url, frozen, monkeypatch, statement_count):
    monkeypatch.setattr("underhook.database.TRANSACTION_TIMEOUT_SEC", 0.5)
    engine = create_database_engine(database_url)

    async def run_transaction():
        async with open_transaction(engine) as connection:
            await connection.exec_driver_sql("SELECT 1")
            frozen.set()
            for _ in range(statement_count):
                await connection.exec_driver_sql("SELECT 1")

    with pytest.raises(DatabaseTimeoutError):
        asyncio.run(run_transaction())
    assert engine.pool.checkedout() == 0
