from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from nyas.core.context import Transaction
from nyas.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: Transaction) -> HealthRead:
    await session.execute(select(1))
    return HealthRead(status="ok")
