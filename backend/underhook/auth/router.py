from http import HTTPStatus

from fastapi import APIRouter, Request, Response

from underhook.account.service import find_or_create_account
from underhook.auth.codes import generate_code, redeem_code, store_code
from underhook.auth.dependencies import MailerDependency, RateLimitsDependency, SessionDependency
from underhook.auth.mailer import MailError
from underhook.auth.rate_limit import exclude_from_email_limits, insert_code_request
from underhook.auth.schemas import CodeRequest, VerifyRequest, VerifyResponse
from underhook.auth.sessions import create_session, delete_session
from underhook.database import EngineDependency, TransactionDependency, open_transaction
from underhook.errors import BODY_ERROR_STATUSES, build_error_responses
from underhook.json_route import ValidatedJsonRoute
from underhook.live.events import publish_event
from underhook.settings import SettingsDependency

router = APIRouter(prefix="/auth", tags=["auth"], route_class=ValidatedJsonRoute)


@router.post(
    "/request",
    status_code=HTTPStatus.ACCEPTED,
    response_class=Response,
    responses=build_error_responses(*BODY_ERROR_STATUSES, HTTPStatus.TOO_MANY_REQUESTS),
)
async def request_code(
    body: CodeRequest,
    request: Request,
    engine: EngineDependency,
    settings: SettingsDependency,
    rate_limits: RateLimitsDependency,
    mailer: MailerDependency,
) -> None:
    """Email a sign-in code, which replaces any earlier one.

    Errors: 429 `rate_limited`, with seconds in `Retry-After`; 503 `mail_failed`.
    """
    client_host = request.client.host if request.client else ""
    async with open_transaction(engine) as connection:
        request_id = await insert_code_request(
            connection, settings.jwt_secret, rate_limits, body.email, client_host
        )
    code = generate_code()
    # No transaction is open here, so a slow SMTP server cannot exhaust the connection pool.
    try:
        await mailer.send_code(body.email, code)
    except MailError:
        # Retries during an SMTP outage must not count against the limits of `body.email`.
        async with open_transaction(engine) as connection:
            await exclude_from_email_limits(connection, request_id)
        raise
    async with open_transaction(engine) as connection:
        await store_code(connection, settings.jwt_secret, body.email, code)


@router.post(
    "/verify", responses=build_error_responses(*BODY_ERROR_STATUSES, HTTPStatus.UNAUTHORIZED)
)
async def verify_code(
    body: VerifyRequest, engine: EngineDependency, settings: SettingsDependency
) -> VerifyResponse:
    """Exchange a code for a token. The first sign-in creates the account.

    Errors: 401 `invalid_code`; 401 `code_attempts_exhausted`, from the fifth failed attempt on.
    """
    async with open_transaction(engine) as connection:
        error = await redeem_code(connection, settings.jwt_secret, body.email, body.code)
        if error is None:
            account_id = await find_or_create_account(connection, body.email)
            token = await create_session(connection, settings.jwt_secret, account_id)
            return VerifyResponse(token=token, user_id=account_id)
    # Raised after the commit, because a rollback would not count the attempt.
    raise error


@router.post(
    "/logout",
    status_code=HTTPStatus.NO_CONTENT,
    responses=build_error_responses(HTTPStatus.UNAUTHORIZED),
)
async def end_session(session: SessionDependency, connection: TransactionDependency) -> None:
    """Invalidate the request's token and close its WebSocket."""
    await delete_session(connection, session)
    await publish_event(connection, "session_ended", session)
