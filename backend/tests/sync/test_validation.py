import pytest
from pydantic import ValidationError

from tests.builders import EARLIER, LATER, SAMPLE_DATA, build_record
from underhook.sync.records import SyncRecord

MAX_SAFE_INTEGER = 2**53 - 1
TECHNIQUE = {"name": "x" * 200, "landedCount": 99, "concededCount": 0}
SECRET = "confidential"

VALID_RECORDS = {
    "longest text": build_record(notes="柔" * 5000, partner="é" * 200, techniques=[TECHNIQUE] * 50),
    "unusual text": build_record(notes=" '); DROP--\\u0000 %s \r\n\t\x01\u2028\ufffe e\u0301 🥋 "),
    "null fields": build_record(partner=None, imageKey=None, techniques=[], notes=""),
    "zero offset": build_record(startedAt="1950-01-01T00:00:00+00:00"),
    "negative offset": build_record(startedAt="2099-12-31T23:59:00-03:30"),
    "microseconds": build_record(startedAt="2027-01-04T07:00:00.123456+09:00"),
    "first instant": build_record(updated_at="0001-01-01T00:00:00.000Z"),
    "clock reset": build_record(updated_at="1970-01-01T00:00:00.000Z"),
    "clock far ahead": build_record(updated_at="8999-12-31T23:59:59.999Z"),
    "longest id": build_record("a" * 200),
    "longest name": build_record(entity="playlist", name="x" * 60),
    "least sort index": build_record(entity="playlist", sortIndex=-MAX_SAFE_INTEGER),
    "greatest sort index": build_record(entity="playlist_item", sortIndex=MAX_SAFE_INTEGER),
    "long video text": build_record(entity="playlist_item", title="x" * 1000, thumbnailUrl=""),
}

INVALID_RECORDS = {
    "NUL": (build_record(notes="a\0b"), "notes"),
    "lone surrogate": (build_record(notes="a\ud83d"), "notes"),
    "nested NUL": (build_record(techniques=[TECHNIQUE | {"name": "\0"}]), "techniques.0.name"),
    "long notes": (build_record(notes="x" * 5001), "notes"),
    "many techniques": (build_record(techniques=[TECHNIQUE] * 51), "techniques"),
    "zero duration": (build_record(durationMin=0), "durationMin"),
    "number as text": (build_record(durationMin="60"), "durationMin"),
    "no offset": (build_record(startedAt="2027-01-04T07:00:00"), "startedAt"),
    "unknown field": (build_record(searchText=""), "expected 11 fields"),
    "missing field": (build_record() | {"data": {}}, "startedAt"),
    "data of another entity": (build_record() | {"data": SAMPLE_DATA["trainer"]}, "startedAt"),
    "no data": (build_record() | {"data": None}, "data must be null"),
    "deletion with data": (build_record() | {"deleted": True}, "data must be null"),
    "unknown entity": (build_record() | {"entity": "follow"}, "Unknown"),
    "unsafe id": (build_record("a/b"), "id"),
    "no zone": (build_record(updated_at="2027-01-04T10:00:00"), "updatedAt"),
    "number as timestamp": (build_record(updated_at=1_799_056_800), "updatedAt"),
    "before the first instant": (build_record(updated_at="0001-01-01T00:00+09:00"), "updatedAt"),
    "trailing newline": (build_record(updated_at="2027-01-04T10:00:00.000Z\n"), "updatedAt"),
    "nonexistent instant": (build_record(updated_at="2027-13-01T10:00:00.000Z"), "updatedAt"),
    "last instant": (build_record(updated_at="9999-12-31T23:59:59.999Z"), "updatedAt"),
    "nonexistent day": (build_record(entity="challenge", startDate="2027-02-29"), "startDate"),
    "nonexistent time": (build_record(entity="class_slot", startTime="24:00"), "startTime"),
    "unsafe integer": (build_record(entity="playlist", sortIndex=2**53), "sortIndex"),
    "timestamp of an unknown field": (
        build_record() | {"fieldUpdatedAt": {"pinned": EARLIER}},
        "fieldUpdatedAt",
    ),
    "field later than the record": (
        build_record() | {"fieldUpdatedAt": {"notes": LATER}},
        "fieldUpdatedAt",
    ),
    "invalid field timestamp": (
        build_record() | {"fieldUpdatedAt": {"notes": "today"}},
        "fieldUpdatedAt.notes",
    ),
}


@pytest.mark.parametrize("record", VALID_RECORDS.values(), ids=VALID_RECORDS)
def test_valid_record_returns_unchanged(device, record):
    assert device.sync_records(record)["rejectedRecords"] == []
    assert device.restore_records() == [record]


@pytest.mark.parametrize(
    "entity", [name for name, data in SAMPLE_DATA.items() if None in data.values()]
)
def test_field_that_was_never_submitted_is_absent_from_the_response(device, entity):
    record = build_record(entity=entity)
    data = {name: value for name, value in record["data"].items() if value is not None}
    submitted = record | {"data": data}

    assert device.sync_records(submitted)["records"] == [submitted]


@pytest.mark.parametrize(
    ("record", "expected_reason"), INVALID_RECORDS.values(), ids=INVALID_RECORDS
)
def test_invalid_record_is_rejected_without_blocking_others(device, record, expected_reason):
    body = device.sync_records(build_record("before"), record, build_record("after"))

    [rejection] = body["rejectedRecords"]
    assert expected_reason in rejection.pop("reason")
    assert rejection == {"entity": record["entity"], "id": record["id"], "code": "invalid_record"}
    assert body["records"] == [build_record("before"), build_record("after")]


def test_reasons_do_not_echo_input(device):
    records = [
        build_record(notes=f"{SECRET}\0"),
        build_record(category=SECRET),
        build_record(startedAt=SECRET),
        build_record(entity="trainer") | {"data": {SECRET: 1}},
        build_record() | {"entity": SECRET},
        build_record() | {"fieldUpdatedAt": {SECRET: SECRET}},
        SECRET,
    ]

    rejections = device.sync_records(*records)["rejectedRecords"]

    assert [SECRET in rejection["reason"] for rejection in rejections] == [False] * len(records)


def test_validation_of_a_list_stops_at_its_first_invalid_item():
    record = build_record(rounds=[{"partner": None, "result": None, "techniques": [{}] * 50}] * 50)

    with pytest.raises(ValidationError) as error_info:
        SyncRecord.model_validate(record)

    assert error_info.value.error_count() == len(TECHNIQUE)
