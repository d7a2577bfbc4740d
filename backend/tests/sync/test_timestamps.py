import pytest

from tests.builders import build_record


@pytest.mark.parametrize(
    "updated_at",
    [
        "2027-01-04T10:00Z",
        "2027-01-04T10:00:00Z",
        "2027-01-04t10:00:00z",
        "2027-01-04T10:00:00.000999999+00:00",
        "2027-01-04T19:00:00,0+09",
        "2027-01-03T23:30:00-10:30",
        "20270104T110000+0100",
        "2027-W01-1T10:00:00Z",
    ],
)
def test_updated_at_returns_in_the_format_of_the_app(device, updated_at):
    [record] = device.sync_records(build_record(updated_at=updated_at))["records"]

    assert record["updatedAt"] == "2027-01-04T10:00:00.000Z"


def test_instant_in_data_returns_in_the_format_of_the_app(device):
    playlist = build_record(entity="playlist", createdAt="2027-01-04T07:00:00+09:00")

    [record] = device.sync_records(playlist)["records"]

    assert record["data"]["createdAt"] == "2027-01-03T22:00:00.000Z"


@pytest.mark.parametrize(
    ("first_updated_at", "second_updated_at", "expected_notes"),
    [
        ("2027-01-04T18:00:00+09:00", "2027-01-04T10:00:00Z", "second"),
        ("2027-01-04T10:00:00Z", "2027-01-04T18:00:00+09:00", "first"),
        ("2027-01-04T10:00:00Z", "2027-01-04T19:00:00+09:00", "first"),
        ("2027-01-04T10:00:00Z", "2027-01-04T10:00:00.5Z", "second"),
        ("2027-01-04T10:00:00.000001Z", "2027-01-04T10:00:00.000002Z", "second"),
        ("2027-01-04T10:00:00.000002Z", "2027-01-04T10:00:00.000001Z", "first"),
    ],
)
def test_versions_compare_as_instants(device, first_updated_at, second_updated_at, expected_notes):
    device.sync_records(build_record(updated_at=first_updated_at, notes="first"))

    device.sync_records(build_record(updated_at=second_updated_at, notes="second"))

    [record] = device.restore_records()
    assert record["data"]["notes"] == expected_notes
