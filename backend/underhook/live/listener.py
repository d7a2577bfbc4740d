import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

import psycopg
from fastapi import Depends, WebSocket
from pydantic import ValidationError

from underhook.auth.sessions import Session
from underhook.database import CONNECT_TIMEOUT_SEC
from underhook.live.events import EVENT_CHANNEL, AccountEvent

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SEC = 1


@dataclass(frozen=True)
class Subscription:
    session: Session
    # A flag instead of a queue, so that events for a slow client cannot accumulate.
    notified: asyncio.Event


class EventListener:
    """Passes account events from one LISTEN connection to this worker's WebSockets."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions_by_account: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe_session(self, session: Session) -> Iterator[asyncio.Event]:
        """Yield a flag that is set whenever an event for `session` may have occurred."""
        subscription = Subscription(session, asyncio.Event())
        subscriptions = self._subscriptions_by_account.setdefault(session.account_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription.notified
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_account[session.account_id]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_connection())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._receive_events()
            except (psycopg.Error, ValidationError) as error:
                logger.error("The LISTEN connection failed and will be reopened: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SEC)

    async def _receive_events(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SEC,
            # The connection never writes, so only TCP keepalives detect a network failure.
            keepalives_idle=30,
            keepalives_interval=10,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            # PostgreSQL does not keep the events that were published while disconnected.
            self._notify_all_subscriptions()
            async for notification in connection.notifies():
                self._dispatch_event(AccountEvent.model_validate_json(notification.payload))

    def _notify_all_subscriptions(self) -> None:
        for subscriptions in self._subscriptions_by_account.values():
            for subscription in subscriptions:
                subscription.notified.set()

    def _dispatch_event(self, event: AccountEvent) -> None:
        for subscription in self._subscriptions_by_account.get(event.origin.account_id, ()):
            if event.affects_session(subscription.session):
                subscription.notified.set()


async def get_event_listener(websocket: WebSocket) -> EventListener:
    event_listener: EventListener = websocket.app.state.event_listener
    return event_listener


EventListenerDependency = Annotated[EventListener, Depends(get_event_listener)]
