from http import HTTPStatus

from fastapi import APIRouter

from underhook.account.quota import QuotaDependency
from underhook.auth.dependencies import SessionDependency
from underhook.database import TransactionDependency
from underhook.errors import BODY_ERROR_STATUSES, build_error_responses
from underhook.json_route import ValidatedJsonRoute
from underhook.sync import service
from underhook.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"], route_class=ValidatedJsonRoute)


@router.post(
    "/sync",
    responses=build_error_responses(
        *BODY_ERROR_STATUSES, HTTPStatus.UNAUTHORIZED, HTTPStatus.CONFLICT
    ),
)
async def sync_records(
    body: SyncRequest,
    session: SessionDependency,
    connection: TransactionDependency,
    quota: QuotaDependency,
) -> SyncResponse:
    """Store each submitted field that changed later than the stored one, and return changes.

    A field that `data` omits keeps its stored value, and is absent from responses if it has none.
    If `deleted` ends up true, only a tombstone is kept.

    The response has up to 500 records stored after `cursor`, this request's included, plus each
    merged record that differs from the submitted one. Past about 1 MB, the rest follows in the
    next pages. A record that is invalid or exceeds the account's quota is listed in
    `rejectedRecords` and does not affect the others.

    A `date-time` field takes an ISO 8601 timestamp with a zone and returns in UTC with
    milliseconds. `startedAt` keeps its offset.

    Errors: 409 `cursor_conflict`, after which the client sends every record again from cursor 0.
    """
    return await service.exchange_records(connection, session, quota, body)
