from fastapi import APIRouter, Request

from underhook.auth.schemas import Email
from underhook.errors import NotFoundError

LOOPBACK_HOSTS = {"127.0.0.1", "::1", "::ffff:127.0.0.1"}

router = APIRouter(include_in_schema=False)


class ConsoleMailer:
    """Prints each code instead of sending it."""

    def __init__(self) -> None:
        self.last_codes: dict[str, str] = {}

    async def send_code(self, email: str, code: str) -> None:
        self.last_codes[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)


@router.get("/dev/sign-in-code")
async def get_sign_in_code(request: Request, email: Email) -> dict[str, str]:
    """Return the last code sent to `email`, for end-to-end tests on this machine."""
    # The dev server listens on every interface, so that a device can reach it.
    if request.client is None or request.client.host not in LOOPBACK_HOSTS:
        raise NotFoundError("Sign-in codes are served only to loopback clients")
    mailer: ConsoleMailer = request.app.state.mailer
    if email not in mailer.last_codes:
        raise NotFoundError("No code was sent to this address")
    return {"code": mailer.last_codes[email]}
