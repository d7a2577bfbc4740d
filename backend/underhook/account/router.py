from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import delete

from underhook.account.models import AccountRow
from underhook.auth.dependencies import SessionDependency
from underhook.database import EngineDependency
from underhook.errors import build_error_responses
from underhook.live.events import publish_event
from underhook.media.cleanup import queue_directory_deletion, run_directory_deletion
from underhook.media.storage import MediaStorageDependency

router = APIRouter(tags=["account"], responses=build_error_responses(HTTPStatus.UNAUTHORIZED))


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    session: SessionDependency, engine: EngineDependency, storage: MediaStorageDependency
) -> None:
    """Delete the account with its records and photos. Its tokens then get `account_deleted`."""
    # Has no timeout, because the duration of the cascade grows with the account's records.
    async with engine.begin() as connection:
        await connection.execute(delete(AccountRow).where(AccountRow.id == session.account_id))
        await queue_directory_deletion(connection, session.account_id)
        await publish_event(connection, "account_deleted", session)
    await run_directory_deletion(engine, storage, session.account_id)
