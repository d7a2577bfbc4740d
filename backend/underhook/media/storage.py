import asyncio
import logging
import os
import shutil
from collections.abc import Callable, Collection
from http import HTTPStatus
from pathlib import Path
from typing import Annotated, TypeVar
from uuid import UUID, uuid4

from fastapi import Depends, Request

from underhook.errors import DomainError
from underhook.schemas import ErrorCode

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

DIRECTORY_MODE = 0o750


class StorageError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.STORAGE_UNAVAILABLE


def flush_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_atomically(path: Path, content: bytes) -> None:
    """Replace `path` with `content`. After a crash, `path` has its old or its new content."""
    if not path.parent.exists():
        path.parent.mkdir(DIRECTORY_MODE, exist_ok=True)
        flush_directory(path.parent.parent)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
    flush_directory(path.parent)


def read_if_present(path: Path) -> bytes | None:
    try:
        return path.read_bytes()
    except FileNotFoundError:
        return None


async def run_file_operation(operation: Callable[[], Result]) -> Result:
    """Run `operation` in a worker thread, and report an OSError as a StorageError."""
    try:
        return await asyncio.to_thread(operation)
    except OSError as error:
        logger.error("Cannot use MEDIA_DIRECTORY: %s", error)
        raise StorageError("Media storage unavailable") from error


class MediaStorage:
    """Keeps each photo at `<root_directory>/<account id>/<key>.jpg`."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def create_root_directory(self) -> None:
        self._root_directory.mkdir(DIRECTORY_MODE, parents=True, exist_ok=True)

    async def write_file(self, account_id: UUID, key: UUID, content: bytes) -> None:
        await run_file_operation(lambda: write_atomically(self._get_path(account_id, key), content))

    async def read_file(self, account_id: UUID, key: UUID) -> bytes | None:
        return await run_file_operation(lambda: read_if_present(self._get_path(account_id, key)))

    async def delete_other_files(self, account_id: UUID, retained_keys: Collection[UUID]) -> None:
        """Delete the account's files except `retained_keys`. No upload may be in progress."""

        def delete_files() -> None:
            retained_paths = {self._get_path(account_id, key) for key in retained_keys}
            for path in set(self._get_directory(account_id).glob("*")) - retained_paths:
                path.unlink()

        await run_file_operation(delete_files)

    async def delete_directory(self, account_id: UUID) -> None:
        def delete_tree() -> None:
            if self._get_directory(account_id).exists():
                shutil.rmtree(self._get_directory(account_id))

        await run_file_operation(delete_tree)

    def _get_directory(self, account_id: UUID) -> Path:
        return self._root_directory / str(account_id)

    def _get_path(self, account_id: UUID, key: UUID) -> Path:
        return self._get_directory(account_id) / f"{key}.jpg"


async def get_media_storage(request: Request) -> MediaStorage:
    media_storage: MediaStorage = request.app.state.media_storage
    return media_storage


MediaStorageDependency = Annotated[MediaStorage, Depends(get_media_storage)]
