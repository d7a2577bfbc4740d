"""Field types of synced records.

Dates and times stay text, so that they return exactly as they were sent. No rule depends on the
current time, because a device's clock can be wrong.
"""

from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field, StringConstraints, model_validator

from underhook.schemas import ApiModel

MAX_SAFE_INTEGER = 2**53 - 1
# A device writes `updatedAt` at least 1 ms after every value it has received. After the year 9999
# the text gains a sign and two digits, and would sort before all other values.
MAX_UPDATED_AT_YEAR = 8999

DAY_PATTERN = "[0-9]{4}-[0-9]{2}-[0-9]{2}"
TIME_PATTERN = "([01][0-9]|2[0-3]):[0-5][0-9]"
DATE_TIME_PATTERN = f"{DAY_PATTERN}T{TIME_PATTERN}:[0-5][0-9]"
MILLISECONDS_PATTERN = r"\.[0-9]{3}"
# PostgreSQL cannot store U+0000. Pydantic rejects a lone surrogate in any constrained string.
TEXT_PATTERN = r"^[^\x00]*$"


class StrictModel(ApiModel):
    """Rejects what it would otherwise convert or drop, so that a stored record is the sent one."""

    model_config = ConfigDict(strict=True, extra="forbid", validate_by_name=False)

    @model_validator(mode="before")
    @classmethod
    def check_field_count(cls, value: object) -> object:
        # Pydantic builds an error for each unknown field, which can take hundreds of megabytes.
        if isinstance(value, dict) and len(value) > len(cls.model_fields):
            raise ValueError(f"expected {len(cls.model_fields)} fields, found {len(value)}")
        return value


def check_calendar_date(text: str) -> str:
    try:
        datetime.fromisoformat(text)
    except ValueError:
        # The standard library's message can quote the input.
        raise ValueError("not a date in the calendar") from None
    return text


def check_updated_at_year(timestamp: str) -> str:
    if int(timestamp[:4]) > MAX_UPDATED_AT_YEAR:
        raise ValueError(f"the year must be at most {MAX_UPDATED_AT_YEAR}")
    return timestamp


RecordId = Annotated[str, StringConstraints(pattern="^[A-Za-z0-9_.:-]{1,200}$")]

PlaylistName = Annotated[str, StringConstraints(max_length=60, pattern=TEXT_PATTERN)]
ShortText = Annotated[str, StringConstraints(max_length=200, pattern=TEXT_PATTERN)]
LongText = Annotated[str, StringConstraints(max_length=5000, pattern=TEXT_PATTERN)]

SafeInteger = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
NonNegativeInteger = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
PositiveInteger = Annotated[int, Field(ge=1, le=MAX_SAFE_INTEGER)]

ClockTime = Annotated[str, StringConstraints(pattern=f"^{TIME_PATTERN}$")]
Day = Annotated[
    str, StringConstraints(pattern=f"^{DAY_PATTERN}$"), AfterValidator(check_calendar_date)
]
# The format of JavaScript's Date.toISOString(), in which text order is time order.
UtcTimestamp = Annotated[
    str,
    StringConstraints(pattern=f"^{DATE_TIME_PATTERN}{MILLISECONDS_PATTERN}Z$"),
    AfterValidator(check_calendar_date),
]
OffsetTimestamp = Annotated[
    str,
    StringConstraints(
        pattern=f"^{DATE_TIME_PATTERN}({MILLISECONDS_PATTERN})?(Z|[+-]{TIME_PATTERN})$"
    ),
    AfterValidator(check_calendar_date),
]
UpdatedAt = Annotated[UtcTimestamp, AfterValidator(check_updated_at_year)]
