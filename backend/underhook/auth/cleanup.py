from datetime import UTC, datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncEngine

from underhook.auth.models import CodeRequestRow, SessionRow, SignInCodeRow
from underhook.auth.rate_limit import DAY


async def delete_expired_rows(engine: AsyncEngine) -> None:
    now = datetime.now(UTC)
    async with engine.begin() as connection:
        await connection.execute(delete(SignInCodeRow).where(SignInCodeRow.expires_at < now))
        await connection.execute(delete(SessionRow).where(SessionRow.expires_at < now))
        await connection.execute(
            delete(CodeRequestRow).where(CodeRequestRow.requested_at < now - DAY)
        )
