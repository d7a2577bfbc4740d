from http import HTTPStatus

from underhook.account.service import LockedAccount
from underhook.errors import DomainError
from underhook.schemas import ErrorCode

INITIAL_CURSOR = 0


class CursorConflictError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = ErrorCode.CURSOR_CONFLICT


def encode_cursor(account: LockedAccount, revision: int) -> int:
    return account.cursor_offset + revision


def decode_cursor(account: LockedAccount, cursor: int) -> int:
    """Return the last revision that the holder of `cursor` has received."""
    if cursor == INITIAL_CURSOR:
        return 0
    revision = cursor - account.cursor_offset
    if not 0 <= revision <= account.revision:
        raise CursorConflictError(
            "The cursor is not in this account's history. Send every record again from cursor 0"
        )
    return revision
