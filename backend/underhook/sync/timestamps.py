"""Date and time fields of synced records.

No rule depends on the current time, because a device's clock can be wrong.
"""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    BeforeValidator,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

# A device writes `updatedAt` at least 1 ms after the record's previous value, so the range ends
# long before the last year that has four digits.
MIN_INSTANT = datetime(1, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9000, 1, 1, tzinfo=UTC)

DAY_PATTERN = "[0-9]{4}-[0-9]{2}-[0-9]{2}"
TIME_PATTERN = "([01][0-9]|2[0-3]):[0-5][0-9]"
SECONDS_PATTERN = r":[0-5][0-9](\.[0-9]{1,9})?"
ZONE_PATTERN = f"(Z|[+-]{TIME_PATTERN})"


def parse_iso_8601(text: str) -> datetime:
    try:
        return datetime.fromisoformat(text.upper())
    except ValueError:
        # The standard library's message can quote the input.
        raise ValueError("not a valid ISO 8601 date or timestamp") from None


def check_calendar_date(text: str) -> str:
    parse_iso_8601(text)
    return text


def parse_instant(value: object) -> datetime:
    if not isinstance(value, str):
        raise ValueError("the timestamp must be a string")
    instant = parse_iso_8601(value)
    if instant.tzinfo is None:
        raise ValueError("the timestamp must end with Z or a UTC offset")
    if not MIN_INSTANT <= instant < MAX_INSTANT:
        raise ValueError(f"the year must be from {MIN_INSTANT.year} to {MAX_INSTANT.year - 1}")
    return instant.astimezone(UTC)


def format_instant(instant: datetime) -> str:
    """Return the format of JavaScript's Date.toISOString(), which the app compares as text."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Instant = Annotated[
    datetime,
    BeforeValidator(parse_instant),
    PlainSerializer(format_instant),
    # One schema for requests and responses, or FastAPI would list each entity twice.
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

# These describe a local calendar or clock, so they stay text and return exactly as they were sent.
ClockTime = Annotated[str, StringConstraints(pattern=f"^{TIME_PATTERN}$")]
Day = Annotated[
    str, StringConstraints(pattern=f"^{DAY_PATTERN}$"), AfterValidator(check_calendar_date)
]
OffsetTimestamp = Annotated[
    str,
    StringConstraints(pattern=f"^{DAY_PATTERN}T{TIME_PATTERN}{SECONDS_PATTERN}{ZONE_PATTERN}$"),
    AfterValidator(check_calendar_date),
]
