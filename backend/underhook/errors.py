import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as DatabaseTimeoutError
from starlette.exceptions import HTTPException

from underhook.schemas import ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_ERROR_COUNT = 5
# Any route with a request body can return these.
BODY_ERROR_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
FRAMEWORK_ERROR_CODES: Mapping[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.TOO_LARGE,
}


class DomainError(Exception):
    """An expected failure, sent to the client as `status_code` with the message as `detail`."""

    status_code: HTTPStatus
    code: ErrorCode
    headers: Mapping[str, str] | None = None


class NotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND


def build_error_responses(*status_codes: HTTPStatus) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` entries for `status_codes`."""
    return {status_code.value: {"model": ErrorResponse} for status_code in status_codes}


def render_error(
    status_code: int, code: ErrorCode, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, detail=detail).model_dump(), status_code, headers)


def format_validation_error(error: Mapping[str, Any]) -> str:
    # Pydantic quotes the input in an unknown field's location and an unknown tag's message.
    location = error["loc"][:-1] if error["type"] == "extra_forbidden" else error["loc"]
    message: str = "Unknown type tag" if error["type"] == "union_tag_invalid" else error["msg"]
    return f"{'.'.join(map(str, location))}: {message}" if location else message


def format_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Describe pydantic `errors` by location and message, without the input values."""
    return "; ".join(map(format_validation_error, errors[:MAX_REPORTED_ERROR_COUNT]))


def add_exception_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return render_error(error.status_code, error.code, str(error), error.headers)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return render_error(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        detail = format_validation_errors(error.errors())
        return render_error(HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.INVALID_REQUEST, detail)

    @app.exception_handler(OperationalError)
    @app.exception_handler(DatabaseTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("PostgreSQL is unavailable: %s", error)
        return render_error(
            HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.DATABASE_UNAVAILABLE, "Database unavailable"
        )
