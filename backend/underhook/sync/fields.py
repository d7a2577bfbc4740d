"""Text and number fields of synced records."""

from typing import Annotated

from pydantic import ConfigDict, Field, StringConstraints, model_validator

from underhook.schemas import ApiModel

MAX_SAFE_INTEGER = 2**53 - 1
# PostgreSQL cannot store U+0000. Pydantic rejects a lone surrogate in any constrained string.
TEXT_PATTERN = r"^[^\x00]*$"


class StrictModel(ApiModel):
    """Rejects the values that it would otherwise coerce, and the fields that it would drop."""

    model_config = ConfigDict(
        strict=True,
        extra="forbid",
        validate_by_name=False,
    )

    @model_validator(mode="before")
    @classmethod
    def check_field_count(cls, value: object) -> object:
        # Pydantic builds an error for each unknown field, which can take hundreds of megabytes.
        if isinstance(value, dict) and len(value) > len(cls.model_fields):
            raise ValueError(f"expected {len(cls.model_fields)} fields, found {len(value)}")
        return value


RecordId = Annotated[str, StringConstraints(pattern="^[A-Za-z0-9_.:-]{1,200}$")]

PlaylistName = Annotated[str, StringConstraints(max_length=60, pattern=TEXT_PATTERN)]
ShortText = Annotated[str, StringConstraints(max_length=200, pattern=TEXT_PATTERN)]
LongText = Annotated[str, StringConstraints(max_length=5000, pattern=TEXT_PATTERN)]

SafeInteger = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
NonNegativeInteger = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
PositiveInteger = Annotated[int, Field(ge=1, le=MAX_SAFE_INTEGER)]
