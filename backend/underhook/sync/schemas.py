from typing import Annotated, Literal

from pydantic import Field, PlainValidator, SerializeAsAny, SkipValidation, ValidationError

from underhook.errors import format_validation_errors
from underhook.schemas import ApiModel
from underhook.sync.fields import NonNegativeInteger
from underhook.sync.records import Record, SyncRecord

MAX_BATCH_SIZE = 500


class RejectedRecord(ApiModel):
    """A record that was not stored. After `account_full`, the same record can succeed later."""

    entity: str
    id: str
    code: Literal["invalid_record", "account_full"]
    reason: str


def get_identifier(value: object, key: str) -> str:
    """Return `value[key]` as text that UTF-8 can encode, or "" if it is not a string."""
    identifier = value.get(key) if isinstance(value, dict) else None
    return identifier.encode(errors="replace").decode() if isinstance(identifier, str) else ""


def parse_record(value: object) -> Record | RejectedRecord:
    """Validate one record without failing the request."""
    try:
        return SyncRecord.model_validate(value).root
    except ValidationError as error:
        return RejectedRecord(
            entity=get_identifier(value, "entity"),
            id=get_identifier(value, "id"),
            code="invalid_record",
            reason=format_validation_errors(error.errors()),
        )


# A Record or a RejectedRecord. Naming those types here would add the base classes to OpenAPI.
ParsedRecord = Annotated[object, PlainValidator(parse_record, json_schema_input_type=SyncRecord)]


class SyncRequest(ApiModel):
    cursor: Annotated[
        NonNegativeInteger,
        Field(strict=True, description="`cursor` of the previous response, or 0 at first."),
    ]
    records: Annotated[list[ParsedRecord], Field(max_length=MAX_BATCH_SIZE)]


class SyncResponse(ApiModel):
    cursor: int
    # Not validated again, so that a rule added in a later release cannot fail a restore.
    records: list[SerializeAsAny[SkipValidation[SyncRecord]]]
    rejected_records: list[RejectedRecord]
    has_more: bool
