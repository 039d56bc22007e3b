from fastapi import APIRouter

from nyas.auth.dependencies import StaffActor
from nyas.core.context import Now, Transaction
from nyas.dashboard import service
from nyas.dashboard.schemas import DashboardRead

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(actor: StaffActor, session: Transaction, now: Now) -> DashboardRead:
    return await service.get_dashboard(session, actor=actor, now=now)
