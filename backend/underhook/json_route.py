"""Validates a JSON body as soon as it is parsed.

FastAPI keeps the parsed JSON of every concurrent request while their dependencies wait, and 4 MB of
empty objects parse to 100 MB. These routes keep only the validated model.
"""

import json
from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Any

from fastapi import HTTPException, Request, Response
from fastapi.routing import APIRoute
from pydantic import BaseModel, ValidationError

from underhook.errors import format_validation_errors


class ValidatedJsonRequest(Request):
    def __init__(self, request: Request, body_class: type[BaseModel]) -> None:
        super().__init__(request.scope, request.receive)
        self._body_class = body_class

    async def json(self) -> BaseModel:
        try:
            return self._body_class.model_validate(json.loads(await self.body()))
        except ValidationError as error:
            detail = format_validation_errors(error.errors())
        # Raised outside the except clause, because `error` references the parsed JSON.
        raise HTTPException(HTTPStatus.UNPROCESSABLE_ENTITY, detail)


class ValidatedJsonRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()
        body_class = self.body_field.field_info.annotation if self.body_field else None
        if body_class is None:
            return handle_request

        async def handle_json_request(request: Request) -> Response:
            return await handle_request(ValidatedJsonRequest(request, body_class))

        return handle_json_request
