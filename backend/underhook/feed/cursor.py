"""The feed's keyset cursor: `<microseconds since the epoch>.<video id>`."""

from datetime import UTC, datetime, timedelta

from underhook.feed.schemas import ID_PATTERN

# A timestamp with more digits can exceed the range of datetime.
MAX_DIGIT_COUNT = 17
CURSOR_PATTERN = rf"[0-9]{{1,{MAX_DIGIT_COUNT}}}\.{ID_PATTERN}"
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
MAX_PUBLISHED_AT = EPOCH + (10**MAX_DIGIT_COUNT - 1) * MICROSECOND


def encode_cursor(published_at: datetime, video_id: str) -> str:
    return f"{(published_at - EPOCH) // MICROSECOND}.{video_id}"


def decode_cursor(cursor: str) -> tuple[datetime, str]:
    """Return the publication time and video id of `cursor`, which must match CURSOR_PATTERN."""
    microseconds, video_id = cursor.split(".")
    return EPOCH + int(microseconds) * MICROSECOND, video_id
