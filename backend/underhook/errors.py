import logging
from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from underhook.schemas import ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_ERROR_COUNT = 5


class DomainError(Exception):
    """An expected failure, sent to the client as `status_code` with the message as `detail`."""

    status_code = HTTPStatus.BAD_REQUEST
    headers: Mapping[str, str] | None = None


class NotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND


def build_error_responses(*status_codes: HTTPStatus) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` entries for `status_codes`."""
    return {status_code.value: {"model": ErrorResponse} for status_code in status_codes}


def format_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Describe pydantic `errors` by location and message, without the input values."""
    descriptions = [f"{'.'.join(map(str, error['loc']))}: {error['msg']}" for error in errors]
    return "; ".join(descriptions[:MAX_REPORTED_ERROR_COUNT])


def add_exception_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return JSONResponse({"detail": str(error)}, error.status_code, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        detail = format_validation_errors(error.errors())
        return JSONResponse({"detail": detail}, HTTPStatus.UNPROCESSABLE_ENTITY)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("PostgreSQL is unavailable: %s", error)
        return JSONResponse({"detail": "Database unavailable"}, HTTPStatus.SERVICE_UNAVAILABLE)
