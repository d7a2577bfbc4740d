from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from underhook.auth.mailer import Mailer
from underhook.auth.rate_limit import RateLimits
from underhook.auth.sessions import InvalidTokenError, Session, load_session
from underhook.database import EngineDependency
from underhook.settings import SettingsDependency

CredentialsDependency = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    credentials: CredentialsDependency, engine: EngineDependency, settings: SettingsDependency
) -> Session:
    if credentials is None:
        raise InvalidTokenError("The Authorization header has no bearer token")
    return await load_session(engine, settings.jwt_secret, credentials.credentials)


SessionDependency = Annotated[Session, Depends(authenticate_request)]


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


MailerDependency = Annotated[Mailer, Depends(get_mailer)]


async def get_rate_limits(request: Request) -> RateLimits:
    rate_limits: RateLimits = request.app.state.rate_limits
    return rate_limits


RateLimitsDependency = Annotated[RateLimits, Depends(get_rate_limits)]
