import errno
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from fastapi.testclient import TestClient

from tests.builders import PHOTO_KEY, build_image
from tests.device import get_error
from underhook.media.storage import StorageError

PHOTO = build_image()
INVALID_FILES = {
    "empty": b"",
    "PNG": build_image(image_format="PNG"),
    "signature only": b"\xff\xd8\xff<html></html>\xff\xd9",
    "truncated header": PHOTO[:100],
    "truncated scan": PHOTO[:-5],
    "truncated with thumbnail": build_image(comment=PHOTO)[:-5],
}


@pytest.mark.parametrize("progressive", [False, True])
def test_another_device_downloads_the_uploaded_bytes(device, sign_in, progressive):
    photo = build_image(progressive=progressive)
    assert device.upload_photo(PHOTO_KEY, photo).status_code == 204

    response = sign_in().download_photo(PHOTO_KEY)

    assert (response.headers["Content-Type"], response.content) == ("image/jpeg", photo)


def test_download_forbids_caching(device):
    device.upload_photo(PHOTO_KEY, PHOTO)

    assert device.download_photo(PHOTO_KEY).headers["Cache-Control"] == "private, no-store"


@pytest.mark.parametrize("content", INVALID_FILES.values(), ids=INVALID_FILES)
def test_file_that_is_not_a_complete_jpeg_is_refused(device, list_media_files, content):
    assert get_error(device.upload_photo(PHOTO_KEY, content)) == (415, "invalid_image")
    assert list_media_files() == []


def test_photo_of_2_mb_is_accepted(device):
    assert device.upload_photo(PHOTO_KEY, PHOTO.ljust(2_000_000)).status_code == 204


def test_photo_over_2_mb_is_refused(device):
    assert get_error(device.upload_photo(PHOTO_KEY, PHOTO.ljust(2_000_001))) == (413, "too_large")


@pytest.mark.parametrize("key", ["photo", f"{PHOTO_KEY}.jpg", "%2E%2E", f"{PHOTO_KEY}%0A"])
def test_key_must_be_a_uuid(device, key):
    assert get_error(device.upload_photo(key, PHOTO)) == (422, "invalid_request")


def test_concurrent_uploads_of_one_key_store_one_complete_photo(device, list_media_files):
    photos = [PHOTO + bytes([index]) * 100_000 * index for index in range(6)]

    with ThreadPoolExecutor(len(photos)) as executor:
        responses = list(executor.map(lambda photo: device.upload_photo(PHOTO_KEY, photo), photos))

    assert {response.status_code for response in responses} == {204}
    assert device.download_photo(PHOTO_KEY).content in photos
    assert list_media_files() == [f"{PHOTO_KEY}.jpg"]


def test_full_disk_is_a_503_and_keeps_the_stored_photo(device, list_media_files):
    device.upload_photo(PHOTO_KEY, PHOTO)

    with patch("os.fsync", side_effect=OSError(errno.ENOSPC, "No space left on device")):
        response = device.upload_photo(PHOTO_KEY, build_image("red"))

    assert get_error(response) == (503, "storage_unavailable")
    assert device.download_photo(PHOTO_KEY).content == PHOTO
    assert list_media_files() == [f"{PHOTO_KEY}.jpg"]


def test_server_does_not_start_with_a_read_only_media_directory(app, caplog):
    error = OSError(errno.EROFS, "Read-only file system")

    with patch("os.open", side_effect=error), pytest.raises(StorageError), TestClient(app):
        pass

    assert "Cannot use MEDIA_DIRECTORY" in caplog.text
