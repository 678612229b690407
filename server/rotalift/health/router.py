from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from rotalift.dependencies import DatabaseSession
from rotalift.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 if PostgreSQL accepts a query, else 503."""
    await session.execute(select(1))
    return HealthResponse(status="ok")
