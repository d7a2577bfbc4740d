import hmac
import secrets
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

from pydantic import SecretStr
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from underhook.auth.hashing import compute_keyed_hash
from underhook.auth.models import SignInCodeRow
from underhook.auth.schemas import CODE_LENGTH
from underhook.errors import DomainError
from underhook.schemas import ErrorCode

CODE_TTL = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


class InvalidCodeError(DomainError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.INVALID_CODE

    def __init__(self) -> None:
        super().__init__("The code is incorrect, expired or already used")


class CodeAttemptsExhaustedError(DomainError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.CODE_ATTEMPTS_EXHAUSTED

    def __init__(self) -> None:
        super().__init__(f"The code had {MAX_ATTEMPT_COUNT} failed attempts. Request a new one")


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


async def store_code(connection: AsyncConnection, secret: SecretStr, email: str, code: str) -> None:
    """Make `code` the only valid code for `email`."""
    values = {
        "code_hash": compute_keyed_hash(secret, "code", email, code),
        "expires_at": datetime.now(UTC) + CODE_TTL,
        "attempt_count": 0,
    }
    await connection.execute(
        insert(SignInCodeRow)
        .values(email_hash=compute_keyed_hash(secret, "email", email), **values)
        .on_conflict_do_update(index_elements=[SignInCodeRow.email_hash], set_=values)
    )


async def redeem_code(
    connection: AsyncConnection, secret: SecretStr, email: str, code: str
) -> DomainError | None:
    """Consume `code`, or count a failed attempt and return the error to raise after the commit."""
    has_email = SignInCodeRow.email_hash == compute_keyed_hash(secret, "email", email)
    # The row lock serialises concurrent attempts.
    result = await connection.execute(
        select(SignInCodeRow)
        .where(has_email, SignInCodeRow.expires_at > datetime.now(UTC))
        .with_for_update()
    )
    row = result.one_or_none()
    if row is None:
        return InvalidCodeError()
    if row.attempt_count >= MAX_ATTEMPT_COUNT:
        return CodeAttemptsExhaustedError()
    if hmac.compare_digest(row.code_hash, compute_keyed_hash(secret, "code", email, code)):
        await connection.execute(delete(SignInCodeRow).where(has_email))
        return None
    attempt_count = row.attempt_count + 1
    await connection.execute(
        update(SignInCodeRow).where(has_email).values(attempt_count=attempt_count)
    )
    return InvalidCodeError() if attempt_count < MAX_ATTEMPT_COUNT else CodeAttemptsExhaustedError()
