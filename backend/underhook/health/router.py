from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from underhook.database import TransactionDependency
from underhook.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(connection: TransactionDependency) -> Health:
    """Respond with 200 when PostgreSQL answers."""
    await connection.execute(select(1))
    return Health(status="ok")
