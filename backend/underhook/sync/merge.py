"""Merges two versions of a record field by field."""

from collections.abc import Mapping
from datetime import datetime
from typing import NamedTuple

DELETED_FIELD = "deleted"


class FieldVersion(NamedTuple):
    value: object
    updated_at: datetime


class RecordVersion(NamedTuple):
    updated_at: datetime
    # None in a tombstone. A field that no request has submitted is absent.
    data: Mapping[str, object] | None
    # A field that is not listed changed at `updated_at`.
    field_updated_at: Mapping[str, datetime]


def list_field_versions(version: RecordVersion) -> dict[str, FieldVersion]:
    values = {**(version.data or {}), DELETED_FIELD: version.data is None}
    return {
        name: FieldVersion(value, version.field_updated_at.get(name, version.updated_at))
        for name, value in values.items()
    }


def merge_versions(stored: RecordVersion | None, submitted: RecordVersion) -> RecordVersion:
    """Take each field of `submitted` that is absent from `stored` or has a later timestamp."""
    fields = list_field_versions(stored) if stored else {}
    for name, field in list_field_versions(submitted).items():
        if name not in fields or field.updated_at > fields[name].updated_at:
            fields[name] = field

    is_deleted = fields[DELETED_FIELD].value
    if is_deleted:
        fields = {DELETED_FIELD: fields[DELETED_FIELD]}
    data = {name: field.value for name, field in fields.items() if name != DELETED_FIELD}
    # Never decreases, even for a tombstone: release 1.0.0 rejects a version older than its own.
    updated_at = max(stored.updated_at, submitted.updated_at) if stored else submitted.updated_at
    field_updated_at = {
        name: field.updated_at for name, field in fields.items() if field.updated_at < updated_at
    }
    return RecordVersion(updated_at, None if is_deleted else data, field_updated_at)
