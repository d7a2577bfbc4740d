import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from ipaddress import IPv6Address, IPv6Network
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import BigInteger, ColumnElement, cast, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from underhook.auth.hashing import compute_keyed_hash
from underhook.auth.models import CodeRequestRow
from underhook.errors import DomainError
from underhook.schemas import ErrorCode

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
IPV6_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimits:
    """The maximum numbers of code requests, each in a sliding window."""

    max_per_email_per_hour: int = 5
    max_per_email_per_day: int = 10
    max_per_network_per_hour: int = 60


DEFAULT_RATE_LIMITS = RateLimits()


class RateLimitError(DomainError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.RATE_LIMITED

    def __init__(self, delay: timedelta) -> None:
        delay_sec = math.ceil(delay.total_seconds())
        super().__init__(f"Too many code requests. Retry after {delay_sec} seconds")
        self.headers = {"Retry-After": str(delay_sec)}


def get_client_network(client_host: str) -> str:
    """Return the prefix of an IPv6 host, which one client controls, or else `client_host`."""
    try:
        address = IPv6Address(client_host)
    except ValueError:
        return client_host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


async def calculate_delay(
    connection: AsyncConnection, condition: ColumnElement[bool], limit: int, window: timedelta
) -> timedelta:
    """Return the time until fewer than `limit` requests that match `condition` are in `window`."""
    window_start = datetime.now(UTC) - window
    requested_at = await connection.scalar(
        select(CodeRequestRow.requested_at)
        .where(condition, CodeRequestRow.requested_at > window_start)
        .order_by(CodeRequestRow.requested_at.desc())
        .offset(limit - 1)
        .limit(1)
    )
    return requested_at - window_start if requested_at else timedelta()


async def insert_code_request(
    connection: AsyncConnection, secret: SecretStr, limits: RateLimits, email: str, client_host: str
) -> UUID:
    """Record a request and return its id, or raise RateLimitError if it would exceed `limits`."""
    email_hash = compute_keyed_hash(secret, "email", email)
    network_hash = compute_keyed_hash(secret, "network", get_client_network(client_host))
    # Every transaction locks `email_hash` before `network_hash`, so none can deadlock.
    for subject_hash in (email_hash, network_hash):
        lock_key = int.from_bytes(subject_hash[:8], signed=True)
        await connection.execute(select(func.pg_advisory_xact_lock(cast(lock_key, BigInteger))))

    has_email = CodeRequestRow.email_hash == email_hash
    has_network = CodeRequestRow.network_hash == network_hash
    delay = max(
        await calculate_delay(connection, has_email, limits.max_per_email_per_hour, HOUR),
        await calculate_delay(connection, has_email, limits.max_per_email_per_day, DAY),
        await calculate_delay(connection, has_network, limits.max_per_network_per_hour, HOUR),
    )
    if delay:
        raise RateLimitError(delay)

    result = await connection.execute(
        insert(CodeRequestRow)
        .values(email_hash=email_hash, network_hash=network_hash, requested_at=datetime.now(UTC))
        .returning(CodeRequestRow.id)
    )
    return result.scalar_one()


async def exclude_from_email_limits(connection: AsyncConnection, request_id: UUID) -> None:
    await connection.execute(
        update(CodeRequestRow).where(CodeRequestRow.id == request_id).values(email_hash=None)
    )
