from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request

from underhook.errors import DomainError
from underhook.schemas import ErrorCode


class AccountFullError(DomainError):
    status_code = HTTPStatus.INSUFFICIENT_STORAGE
    code = ErrorCode.ACCOUNT_FULL


@dataclass(frozen=True)
class Usage:
    """What an account stores, or a change to it. `record_count` excludes tombstones."""

    record_count: int = 0
    stored_bytes: int = 0

    def __add__(self, other: "Usage") -> "Usage":
        return Usage(self.record_count + other.record_count, self.stored_bytes + other.stored_bytes)

    def __sub__(self, other: "Usage") -> "Usage":
        return Usage(self.record_count - other.record_count, self.stored_bytes - other.stored_bytes)


@dataclass(frozen=True)
class Quota:
    max_record_count: int = 200_000
    max_stored_bytes: int = 5_000_000_000

    def apply_change(self, usage: Usage, change: Usage) -> Usage:
        """Return `usage` plus `change`. Only an increase can raise AccountFullError."""
        total = usage + change
        if change.record_count > 0 and total.record_count > self.max_record_count:
            raise AccountFullError(f"An account stores at most {self.max_record_count} records")
        if change.stored_bytes > 0 and total.stored_bytes > self.max_stored_bytes:
            raise AccountFullError(f"An account stores at most {self.max_stored_bytes} bytes")
        return total


DEFAULT_QUOTA = Quota()


async def get_quota(request: Request) -> Quota:
    quota: Quota = request.app.state.quota
    return quota


QuotaDependency = Annotated[Quota, Depends(get_quota)]
