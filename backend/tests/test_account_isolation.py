import pytest

from tests.builders import EARLIER, LATER, PHOTO_KEY, build_deletion, build_image, build_record
from tests.device import OTHER_EMAIL, get_error

RECORD = build_record(notes="Private")
PHOTO = build_image("red")


@pytest.fixture(autouse=True)
def owner(device):
    device.sync_records(RECORD)
    device.upload_photo(PHOTO_KEY, PHOTO).raise_for_status()
    return device


@pytest.fixture
def other_user(sign_in):
    return sign_in(OTHER_EMAIL)


def test_user_cannot_read_the_records_of_another(other_user):
    assert other_user.restore_records() == []


def test_older_record_with_the_same_id_does_not_reveal_the_record_of_another(other_user):
    record = build_record(RECORD["id"], EARLIER)

    assert other_user.sync_records(record)["records"] == [record]


@pytest.mark.parametrize("record", [build_record(RECORD["id"], LATER), build_deletion(RECORD)])
def test_user_cannot_overwrite_the_records_of_another(owner, other_user, record):
    other_user.sync_records(record)

    assert owner.restore_records() == [RECORD]


def test_user_cannot_read_the_photos_of_another(other_user):
    assert get_error(other_user.download_photo(PHOTO_KEY)) == (404, "not_found")


def test_user_cannot_overwrite_the_photos_of_another(owner, other_user):
    other_user.upload_photo(PHOTO_KEY, build_image("blue")).raise_for_status()

    assert owner.download_photo(PHOTO_KEY).content == PHOTO
