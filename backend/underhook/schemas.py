from enum import StrEnum, auto

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Base class of request and response bodies, whose JSON keys are camelCase."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ErrorCode(StrEnum):
    """Identifies the cause of an error. Unlike `detail`, a code never changes."""

    ACCOUNT_DELETED = auto()
    ACCOUNT_FULL = auto()
    CODE_ATTEMPTS_EXHAUSTED = auto()
    CURSOR_CONFLICT = auto()
    DATABASE_UNAVAILABLE = auto()
    INVALID_CODE = auto()
    INVALID_IMAGE = auto()
    INVALID_REQUEST = auto()
    INVALID_TOKEN = auto()
    MAIL_FAILED = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    STORAGE_UNAVAILABLE = auto()
    TOO_LARGE = auto()


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str
