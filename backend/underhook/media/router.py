import asyncio
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response, UploadFile

from underhook.account.quota import QuotaDependency
from underhook.auth.dependencies import SessionDependency
from underhook.database import EngineDependency, open_transaction
from underhook.errors import BODY_ERROR_STATUSES, NotFoundError, build_error_responses
from underhook.media.jpeg import check_jpeg
from underhook.media.service import register_file
from underhook.media.storage import KEY_PATTERN, MediaStorageDependency

JPEG_MEDIA_TYPE = "image/jpeg"
JPEG_RESPONSE = {"content": {JPEG_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}

# A pattern, because the errors of pydantic's UUID type quote the input.
KeyParameter = Annotated[str, Path(pattern=f"^{KEY_PATTERN}$")]

router = APIRouter(
    prefix="/media", tags=["media"], responses=build_error_responses(HTTPStatus.UNAUTHORIZED)
)


@router.put(
    "/{key}",
    status_code=HTTPStatus.NO_CONTENT,
    responses=build_error_responses(
        *BODY_ERROR_STATUSES, HTTPStatus.UNSUPPORTED_MEDIA_TYPE, HTTPStatus.INSUFFICIENT_STORAGE
    ),
)
async def upload_media(
    key: KeyParameter,
    file: UploadFile,
    session: SessionDependency,
    engine: EngineDependency,
    storage: MediaStorageDependency,
    quota: QuotaDependency,
) -> None:
    """Store a JPEG of at most 2 MB under `key`, a UUID. Repeating an upload is safe.

    Errors: 413 `too_large`; 415 `invalid_image`; 503 `storage_unavailable`; 507 `account_full`.
    """
    content = await file.read()
    await asyncio.to_thread(check_jpeg, content)
    async with open_transaction(engine) as connection:
        await register_file(connection, quota, session.account_id, UUID(key), len(content))
        # Written under the account's lock, which excludes a cleanup and the account's deletion.
        await storage.write_file(session.account_id, UUID(key), content)


@router.get(
    "/{key}",
    response_class=Response,
    responses={HTTPStatus.OK.value: JPEG_RESPONSE, **build_error_responses(HTTPStatus.NOT_FOUND)},
)
async def download_media(
    key: KeyParameter, session: SessionDependency, storage: MediaStorageDependency
) -> Response:
    """Return the account's JPEG. A 404 is temporary if another device has yet to upload it."""
    content = await storage.read_file(session.account_id, UUID(key))
    if content is None:
        raise NotFoundError(f"The account has no file with key {key}")
    return Response(content, media_type=JPEG_MEDIA_TYPE, headers=DOWNLOAD_HEADERS)
