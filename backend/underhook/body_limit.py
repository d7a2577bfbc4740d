from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Receive, Scope, Send

from underhook.errors import render_error
from underhook.schemas import ErrorCode

MAX_BODY_BYTES = 4_000_000


class JsonBodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Rejects an excessive Content-Length with an ErrorResponse; the base class uses plain text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            content_length = Headers(scope=scope).get("content-length", "")
            if content_length.isdecimal() and int(content_length) > self.max_body_size:
                response = render_error(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    ErrorCode.TOO_LARGE,
                    f"The request body exceeds {self.max_body_size} bytes",
                )
                await response(scope, receive, send)
                return
        await super().__call__(scope, receive, send)
