"""Live updates on `WS /ws`, which OpenAPI cannot describe.

The client sends one text message, `{"token": "..."}`. The server sends
`{"type": "records_changed"}` when it accepts the token, because records may have changed while the
client was disconnected, and again after another session of the account stores records.

Close codes:

- 4400: the first message is not `{token}`, or the client sent a second message.
- 4401: the reason is `invalid_token` or `account_deleted`, as in an HTTP 401. Do not reconnect.
- 4408: no message arrived within TOKEN_TIMEOUT_SEC.
- 1009: a message exceeds uvicorn's --ws-max-size.
- 1012: the server is restarting. Reconnect with backoff.
- 1013: PostgreSQL is unavailable. Reconnect with backoff.
"""

import asyncio
from contextlib import suppress
from enum import IntEnum

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import SecretStr, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as DatabaseTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine

from underhook.auth.sessions import InvalidTokenError, load_session
from underhook.database import EngineDependency
from underhook.live.listener import EventListener, EventListenerDependency
from underhook.schemas import ApiModel
from underhook.settings import SettingsDependency

TOKEN_TIMEOUT_SEC = 10

router = APIRouter()


class CloseCode(IntEnum):
    DATABASE_UNAVAILABLE = 1013
    INVALID_MESSAGE = 4400
    INVALID_TOKEN = 4401
    TOKEN_TIMEOUT = 4408


class TokenMessage(ApiModel):
    token: str


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message, or "" for a binary one, where Starlette's method has a KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def send_updates(
    websocket: WebSocket, listener: EventListener, engine: AsyncEngine, secret: SecretStr
) -> None:
    """Authenticate the client, then send updates until it disconnects or sends another message."""
    async with asyncio.timeout(TOKEN_TIMEOUT_SEC):
        token = TokenMessage.model_validate_json(await receive_text(websocket)).token
    session = await load_session(engine, secret, token)

    with listener.subscribe_session(session) as notified:
        next_message = asyncio.create_task(websocket.receive())
        next_message.add_done_callback(lambda _: notified.set())
        try:
            while not next_message.done():
                notified.clear()
                # Reading the session again also detects a sign-out whose event was missed.
                await load_session(engine, secret, token)
                await websocket.send_json({"type": "records_changed"})
                await notified.wait()
        finally:
            next_message.cancel()


@router.websocket("/ws")
async def serve_websocket(
    websocket: WebSocket,
    listener: EventListenerDependency,
    engine: EngineDependency,
    settings: SettingsDependency,
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        close_code = CloseCode.INVALID_MESSAGE
        reason = None
        try:
            await send_updates(websocket, listener, engine, settings.jwt_secret)
        except ValidationError:
            pass
        except InvalidTokenError as error:
            close_code, reason = CloseCode.INVALID_TOKEN, error.code
        except TimeoutError:
            close_code = CloseCode.TOKEN_TIMEOUT
        except (OperationalError, DatabaseTimeoutError):
            close_code = CloseCode.DATABASE_UNAVAILABLE
        await websocket.close(close_code, reason)
