from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from nyas.auth.dependencies import DonationsActor
from nyas.core.context import Now, Transaction
from nyas.core.pagination import Page
from nyas.donors import service
from nyas.donors.schemas import DonorPair, DonorQuery, DonorRead, DonorUpdate

router = APIRouter(prefix="/donors", tags=["donors"])


@router.get("")
async def list_donors(
    query: Annotated[DonorQuery, Query()], _: DonationsActor, session: Transaction
) -> Page[DonorRead]:
    return await service.list_donors(session, query)


@router.get("/{id}")
async def get_donor(id: UUID, _: DonationsActor, session: Transaction) -> DonorRead:
    return await service.get_donor(session, id)


@router.patch("/{id}")
async def update_donor(
    id: UUID, body: DonorUpdate, actor: DonationsActor, session: Transaction, now: Now
) -> DonorRead:
    await service.update_donor(session, donor_id=id, body=body, actor=actor, now=now)
    return await service.get_donor(session, id)


@router.post("/{id}/mark-distinct")
async def mark_donors_distinct(
    id: UUID, body: DonorPair, actor: DonationsActor, session: Transaction, now: Now
) -> DonorRead:
    await service.mark_donors_distinct(
        session, donor_id=id, other_donor_id=body.duplicate_id, actor=actor, now=now
    )
    return await service.get_donor(session, id)
