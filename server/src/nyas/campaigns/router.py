from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import DonationsActor
from nyas.campaigns import service
from nyas.campaigns.schemas import CampaignCreate, CampaignQuery, CampaignRead, CampaignUpdate
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page

router = APIRouter(prefix="/campaigns", tags=["campaigns"])


@router.get("")
async def list_campaigns(
    query: Annotated[CampaignQuery, Query()], _: DonationsActor, session: Transaction
) -> Page[CampaignRead]:
    return await service.list_campaigns(session, query)


@router.post("", **describe_create(CampaignRead))
async def create_campaign(
    body: CampaignCreate, response: Response, actor: DonationsActor, session: Transaction, now: Now
) -> CampaignRead:
    if await claim_create(session, body, response):
        await service.create_campaign(session, body=body, actor=actor, now=now)
    return await service.get_campaign(session, body.id)


@router.get("/{id}")
async def get_campaign(id: UUID, _: DonationsActor, session: Transaction) -> CampaignRead:
    return await service.get_campaign(session, id)


@router.patch("/{id}")
async def update_campaign(
    id: UUID, body: CampaignUpdate, actor: DonationsActor, session: Transaction, now: Now
) -> CampaignRead:
    await service.update_campaign(session, campaign_id=id, body=body, actor=actor, now=now)
    return await service.get_campaign(session, id)
