import asyncio
import logging
import os
import re
import shutil
from collections.abc import Collection, Iterator
from contextlib import contextmanager, suppress
from http import HTTPStatus
from pathlib import Path
from tempfile import TemporaryFile
from typing import Annotated
from uuid import UUID

import aiofiles
import aiofiles.os
from fastapi import Depends, Request

from underhook.errors import DomainError
from underhook.schemas import ErrorCode

logger = logging.getLogger(__name__)

DIRECTORY_MODE = 0o750
KEY_PATTERN = "[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}"


class StorageError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.STORAGE_UNAVAILABLE


@contextmanager
def translate_os_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("Cannot use MEDIA_DIRECTORY: %s", error)
        raise StorageError("Media storage unavailable") from error


def flush_to_disk(path: Path) -> None:
    """Call fsync on the file or directory at `path`."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def write_atomically(path: Path, content: bytes) -> None:
    """Replace `path` with `content`. After a crash, `path` has its old or its new content."""
    temporary_path = path.with_suffix(".tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
        await asyncio.to_thread(flush_to_disk, temporary_path)
        await aiofiles.os.replace(temporary_path, path)
    except OSError:
        with suppress(OSError):
            await aiofiles.os.remove(temporary_path)
        raise
    await asyncio.to_thread(flush_to_disk, path.parent)


def build_file_name(key: UUID) -> str:
    return f"{key}.jpg"


def read_photo_sizes(directory: Path) -> dict[UUID, int]:
    paths = [path for path in directory.glob("*.jpg") if re.fullmatch(KEY_PATTERN, path.stem)]
    return {UUID(path.stem): path.stat().st_size for path in paths}


class MediaStorage:
    """Keeps each photo at `<root_directory>/<account id>/<key>.jpg`.

    To change an existing account's files, hold the lock on its row.
    """

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def prepare_root_directory(self) -> None:
        """Create the directory if it is missing, and raise StorageError unless it is writable."""
        with translate_os_errors():
            self._root_directory.mkdir(DIRECTORY_MODE, parents=True, exist_ok=True)
            TemporaryFile(dir=self._root_directory).close()

    async def write_file(self, account_id: UUID, key: UUID, content: bytes) -> None:
        directory = self._get_directory(account_id)
        with translate_os_errors():
            with suppress(FileExistsError):
                await aiofiles.os.mkdir(directory, DIRECTORY_MODE)
                await asyncio.to_thread(flush_to_disk, self._root_directory)
            await write_atomically(directory / build_file_name(key), content)

    async def read_file(self, account_id: UUID, key: UUID) -> bytes | None:
        path = self._get_directory(account_id) / build_file_name(key)
        with translate_os_errors(), suppress(FileNotFoundError):
            async with aiofiles.open(path, "rb") as file:
                content: bytes = await file.read()
                return content
        return None

    async def list_file_sizes(self, account_id: UUID) -> dict[UUID, int]:
        """Return the size in bytes of each photo of the account, by key."""
        with translate_os_errors():
            return await asyncio.to_thread(read_photo_sizes, self._get_directory(account_id))

    async def delete_other_files(self, account_id: UUID, retained_keys: Collection[UUID]) -> None:
        """Delete every file of the account except the photos with `retained_keys`."""
        directory = self._get_directory(account_id)
        with translate_os_errors(), suppress(FileNotFoundError):
            file_names = set(await aiofiles.os.listdir(directory))
            for file_name in file_names - set(map(build_file_name, retained_keys)):
                await aiofiles.os.remove(directory / file_name)

    async def delete_directory(self, account_id: UUID) -> None:
        directory = self._get_directory(account_id)
        with translate_os_errors():
            if await asyncio.to_thread(directory.exists):
                await asyncio.to_thread(shutil.rmtree, directory)

    def _get_directory(self, account_id: UUID) -> Path:
        return self._root_directory / str(account_id)


async def get_media_storage(request: Request) -> MediaStorage:
    media_storage: MediaStorage = request.app.state.media_storage
    return media_storage


MediaStorageDependency = Annotated[MediaStorage, Depends(get_media_storage)]
