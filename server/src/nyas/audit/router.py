from typing import Annotated

from fastapi import APIRouter, Query

from nyas.audit import service
from nyas.audit.schemas import AuditEntryRead, AuditQuery
from nyas.auth.dependencies import AuditActor
from nyas.core.context import Now, Transaction
from nyas.core.pagination import Page

router = APIRouter(prefix="/audit", tags=["audit"])


@router.get("")
async def list_audit_entries(
    query: Annotated[AuditQuery, Query()], _: AuditActor, session: Transaction, now: Now
) -> Page[AuditEntryRead]:
    return await service.list_entries(session, query=query, now=now)
