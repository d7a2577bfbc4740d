from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints

from underhook.schemas import ApiModel

CODE_LENGTH = 6
MAX_EMAIL_LENGTH = 254


def normalize_email(text: str) -> str:
    """Return the address in lowercase ASCII, with an international domain in Punycode."""
    try:
        # test_environment accepts the .test domain, which local mail servers use.
        address = validate_email(
            text, allow_smtputf8=False, check_deliverability=False, test_environment=True
        ).ascii_email
    except EmailNotValidError:
        # The library's message quotes the input.
        address = None
    # "=?" starts an RFC 2047 encoded word, which a mail header would decode into other text.
    if address is None or "=?" in address:
        raise ValueError("not a valid email address")
    return address.lower()


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH),
    AfterValidator(normalize_email),
]


class CodeRequest(ApiModel):
    email: Email


class VerifyRequest(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(pattern=f"^[0-9]{{{CODE_LENGTH}}}$")]


class VerifyResponse(ApiModel):
    token: str
    user_id: UUID
