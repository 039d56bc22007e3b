from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.campaigns.errors import CampaignTitleTakenError
from nyas.campaigns.models import Campaign, CampaignTotal
from nyas.campaigns.schemas import CampaignCreate, CampaignQuery, CampaignRead, CampaignUpdate
from nyas.core.audit import add_audit_entry, apply_audited_changes
from nyas.core.database import acquire_lock, fetch_one, get_record, select_fields
from nyas.core.live_events import publish_event
from nyas.core.pagination import Page, fetch_page
from nyas.core.permissions import Actor, Permission

TITLE_LOCK = "campaign-titles"

SELECT_CAMPAIGNS = select_fields(
    Campaign,
    CampaignRead,
    raised_amount=func.coalesce(CampaignTotal.total_amount, 0),
    donation_count=func.coalesce(CampaignTotal.donation_count, 0),
).outerjoin(CampaignTotal)


async def list_campaigns(session: AsyncSession, query: CampaignQuery) -> Page[CampaignRead]:
    """List open campaigns first, and the newest first among them."""
    statement = SELECT_CAMPAIGNS
    if query.active is not None:
        statement = statement.where(Campaign.active == query.active)
    sort_key = [Campaign.active, Campaign.created_at, Campaign.id]
    return await fetch_page(
        session, statement, CampaignRead, query=query, sort_key=sort_key, descending=True
    )


async def get_campaign(session: AsyncSession, campaign_id: UUID) -> CampaignRead:
    return await fetch_one(
        session, SELECT_CAMPAIGNS.where(Campaign.id == campaign_id), CampaignRead
    )


async def create_campaign(
    session: AsyncSession, *, body: CampaignCreate, actor: Actor, now: datetime
) -> None:
    await _check_title_is_unique(session, body.title, body.id)
    session.add(Campaign(created_at=now, **body.model_dump()))
    add_audit_entry(
        session,
        actor_id=actor.user_id,
        now=now,
        entity="campaign",
        entity_id=body.id,
        entity_label=body.title,
        action="created",
        new_values=body.model_dump(exclude={"id"}),
    )
    await publish_event(session, "campaign.created", body.id, Permission.DONATIONS)


async def update_campaign(
    session: AsyncSession, *, campaign_id: UUID, body: CampaignUpdate, actor: Actor, now: datetime
) -> None:
    campaign = await get_record(session, Campaign, campaign_id, for_update=True)
    changes = body.get_changes()
    if "title" in changes:
        await _check_title_is_unique(session, body.title, campaign_id)
    if apply_audited_changes(session, campaign, changes, actor_id=actor.user_id, now=now):
        await publish_event(session, "campaign.updated", campaign_id, Permission.DONATIONS)


async def _check_title_is_unique(session: AsyncSession, title: str, campaign_id: UUID) -> None:
    await acquire_lock(session, TITLE_LOCK)
    has_same_title = func.lower(Campaign.title) == func.lower(title)
    if await session.scalar(select(exists().where(has_same_title, Campaign.id != campaign_id))):
        raise CampaignTitleTakenError(f"Another campaign has title {title!r}", title=title)
