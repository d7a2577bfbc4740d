from itertools import permutations

import pytest

from tests.builders import (
    UPDATED_AT,
    build_deletion,
    build_edit,
    build_record,
    build_release_1_0_record,
)

FIRST = "2027-01-05T10:00:00.000Z"
SECOND = "2027-01-06T10:00:00.000Z"
THIRD = "2027-01-07T10:00:00.000Z"
ENTRY = build_record()
PLAYLIST = build_record(entity="playlist", pinned=False)


def build_pin(updated_at):
    """Return a change of PLAYLIST that does not stamp `deleted`."""
    edit = build_edit(PLAYLIST, updated_at, pinned=True)
    return edit | {"fieldUpdatedAt": edit["fieldUpdatedAt"] | {"deleted": UPDATED_AT}}


def store_versions(device, versions):
    """Send each of `versions` in its own request and return the stored record."""
    for version in versions:
        assert device.sync_records(version)["rejectedRecords"] == []
    [record] = device.restore_records()
    return record


@pytest.mark.parametrize(
    "versions",
    list(
        permutations(
            [ENTRY, build_edit(ENTRY, FIRST, notes="New"), build_edit(ENTRY, SECOND, durationMin=5)]
        )
    ),
)
def test_edits_of_different_fields_merge_in_any_order(device, versions):
    expected = build_edit(build_edit(ENTRY, FIRST, notes="New"), SECOND, durationMin=5)

    assert store_versions(device, versions) == expected


def test_field_is_compared_by_its_own_timestamp(device):
    earlier_notes = build_edit(build_edit(ENTRY, FIRST, notes="Earlier"), THIRD, durationMin=5)

    record = store_versions(device, [earlier_notes, build_edit(ENTRY, SECOND, notes="Later")])

    assert record["data"]["notes"] == "Later"


def test_stored_field_wins_a_tie(device):
    edits = [build_edit(ENTRY, FIRST, notes=notes) for notes in ["Stored", "Submitted"]]

    assert store_versions(device, edits) == edits[0]


def test_explicit_null_clears_a_field(device):
    record = store_versions(device, [ENTRY, build_edit(ENTRY, FIRST, medal=None)])

    assert record["data"]["medal"] is None


def test_merge_that_keeps_updated_at_reaches_other_devices(device, sign_in):
    device.sync_records(build_edit(ENTRY, SECOND, durationMin=5))

    sign_in().sync_records(build_edit(ENTRY, FIRST, notes="New"))

    [record] = device.sync_records()["records"]
    assert (record["updatedAt"], record["data"]["notes"]) == (SECOND, "New")


def test_repeated_edit_gets_no_new_revision(device):
    edit = build_edit(ENTRY, FIRST, notes="New")
    device.sync_records(build_edit(ENTRY, SECOND, durationMin=5))

    assert device.sync_records(edit) == device.sync_records(edit)


class TestTombstone:
    @pytest.mark.parametrize(
        "versions", list(permutations([build_deletion(PLAYLIST, FIRST), build_pin(SECOND)]))
    )
    def test_later_change_that_does_not_stamp_deleted_restores_nothing(self, device, versions):
        expected = build_deletion(PLAYLIST, SECOND) | {"fieldUpdatedAt": {"deleted": FIRST}}

        assert store_versions(device, versions) == expected

    def test_edit_between_the_deletion_and_a_pin_restores_the_record(self, device):
        edit = build_edit(PLAYLIST, SECOND, name="Restored")

        record = store_versions(device, [build_deletion(PLAYLIST, FIRST), build_pin(THIRD), edit])

        assert record["data"] == edit["data"]

    def test_timestamps_of_data_fields_are_dropped(self, device):
        deletion = build_deletion(ENTRY, FIRST)

        assert (
            store_versions(device, [deletion | {"fieldUpdatedAt": {"notes": UPDATED_AT}}])
            == deletion
        )


class TestRelease10Request:
    def test_record_returns_without_the_fields_that_it_omitted(self, device):
        record = build_release_1_0_record()

        assert device.sync_records(record)["records"] == [record]

    def test_edit_keeps_the_values_and_timestamps_of_newer_fields(self, device):
        record = store_versions(device, [ENTRY, build_release_1_0_record(FIRST, notes="New")])

        assert record == build_record(updated_at=FIRST, notes="New") | {
            "fieldUpdatedAt": dict.fromkeys(["rounds", "eventName", "medal"], UPDATED_AT)
        }

    def test_earlier_value_fills_a_field_that_was_never_submitted(self, device):
        record = store_versions(device, [build_release_1_0_record(FIRST), ENTRY])

        assert record["data"]["rounds"] == ENTRY["data"]["rounds"]
