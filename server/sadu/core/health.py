from fastapi import APIRouter
from sqlalchemy import select

from sadu.core.dependencies import CurrentTransaction
from sadu.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: str


@router.get("/health")
async def get_health(transaction: CurrentTransaction) -> Health:
    await transaction.session.execute(select(1))
    await transaction.runtime.redis.ping()
    return Health(status="ok")
