from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from types import MappingProxyType
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from underhook.auth.models import SessionRow
from underhook.database import open_transaction
from underhook.errors import DomainError
from underhook.schemas import ErrorCode

TOKEN_TTL = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"


class InvalidTokenError(DomainError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.INVALID_TOKEN
    headers = MappingProxyType({"WWW-Authenticate": "Bearer"})


class AccountDeletedError(InvalidTokenError):
    code = ErrorCode.ACCOUNT_DELETED

    def __init__(self) -> None:
        super().__init__("The token's account was deleted")


@dataclass(frozen=True)
class Session:
    id: UUID
    account_id: UUID


async def create_session(connection: AsyncConnection, secret: SecretStr, account_id: UUID) -> str:
    """Store a session for `account_id` and return its token."""
    session_id = uuid4()
    expires_at = datetime.now(UTC) + TOKEN_TTL
    await connection.execute(
        insert(SessionRow).values(id=session_id, account_id=account_id, expires_at=expires_at)
    )
    claims = {"jti": str(session_id), "exp": expires_at}
    return jwt.encode(claims, secret.get_secret_value(), TOKEN_ALGORITHM)


async def load_session(engine: AsyncEngine, secret: SecretStr, token: str) -> Session:
    """Return the session that `token` names, or raise InvalidTokenError."""
    try:
        claims = jwt.decode(
            token, secret.get_secret_value(), [TOKEN_ALGORITHM], {"require": ["jti", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError("The token is malformed or has expired") from error
    session_id = UUID(claims["jti"])
    async with open_transaction(engine) as connection:
        result = await connection.execute(
            select(SessionRow.account_id).where(SessionRow.id == session_id)
        )
    row = result.one_or_none()
    if row is None:
        raise InvalidTokenError("The token's session has ended")
    if row.account_id is None:
        raise AccountDeletedError
    return Session(session_id, row.account_id)


async def delete_session(connection: AsyncConnection, session: Session) -> None:
    await connection.execute(delete(SessionRow).where(SessionRow.id == session.id))
