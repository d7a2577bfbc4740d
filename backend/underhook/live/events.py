from typing import Literal

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from underhook.auth.sessions import Session

EVENT_CHANNEL = "account_events"

EventType = Literal["records_changed", "session_ended", "account_deleted"]


class AccountEvent(BaseModel):
    """The payload of a PostgreSQL notification. `origin` is the session that caused it."""

    type: EventType
    origin: Session

    def affects_session(self, session: Session) -> bool:
        """Return whether the event is for `session`, which belongs to the origin's account."""
        match self.type:
            case "records_changed":
                return session != self.origin
            case "session_ended":
                return session == self.origin
            case "account_deleted":
                return True


async def publish_event(
    connection: AsyncConnection, event_type: EventType, origin: Session
) -> None:
    """Notify every worker when the transaction of `connection` commits."""
    event = AccountEvent(type=event_type, origin=origin)
    await connection.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
