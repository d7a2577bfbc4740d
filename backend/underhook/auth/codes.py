import hmac
import secrets
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

from pydantic import SecretStr
from sqlalchemy import delete, update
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
) -> bool:
    """Count an attempt and return whether `code` is valid. Commit whatever the result is."""
    has_email = SignInCodeRow.email_hash == compute_keyed_hash(secret, "email", email)
    # The update locks the row, so concurrent attempts are counted one at a time.
    expected_hash = await connection.scalar(
        update(SignInCodeRow)
        .where(
            has_email,
            SignInCodeRow.expires_at > datetime.now(UTC),
            SignInCodeRow.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=SignInCodeRow.attempt_count + 1)
        .returning(SignInCodeRow.code_hash)
    )
    actual_hash = compute_keyed_hash(secret, "code", email, code)
    if expected_hash is None or not hmac.compare_digest(expected_hash, actual_hash):
        return False
    await connection.execute(delete(SignInCodeRow).where(has_email))
    return True
