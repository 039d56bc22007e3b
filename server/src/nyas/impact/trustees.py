from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.database import apply_changes, fetch_one, get_record, select_fields
from nyas.core.live_events import publish_event
from nyas.core.ordering import allocate_last_order, move_record
from nyas.core.pagination import Page, PageQuery, fetch_page
from nyas.core.permissions import Actor, Permission
from nyas.impact.images import publish_images
from nyas.impact.models import TrusteeCard
from nyas.impact.schemas import TrusteeCreate, TrusteeRead, TrusteeUpdate
from nyas.media.service import delete_references

SELECT_TRUSTEES = select_fields(TrusteeCard, TrusteeRead)


async def list_trustees(session: AsyncSession, query: PageQuery) -> Page[TrusteeRead]:
    sort_key = [TrusteeCard.order]
    return await fetch_page(
        session, SELECT_TRUSTEES, TrusteeRead, query=query, sort_key=sort_key, descending=False
    )


async def get_trustee(session: AsyncSession, trustee_id: UUID) -> TrusteeRead:
    statement = SELECT_TRUSTEES.where(TrusteeCard.id == trustee_id)
    return await fetch_one(session, statement, TrusteeRead)


async def create_trustee(
    session: AsyncSession, *, body: TrusteeCreate, actor: Actor, now: datetime
) -> None:
    await _publish_photo(session, body.id, body.photo_key, actor, now)
    order = await allocate_last_order(session, TrusteeCard)
    session.add(TrusteeCard(created_at=now, order=order, **body.model_dump()))
    await publish_event(session, "trustee.created", body.id, Permission.PUBLISHING)


async def update_trustee(
    session: AsyncSession, *, trustee_id: UUID, body: TrusteeUpdate, actor: Actor, now: datetime
) -> None:
    trustee = await get_record(session, TrusteeCard, trustee_id, for_update=True)
    changes = body.get_changes()
    if "photo_key" in changes:
        await _publish_photo(session, trustee_id, body.photo_key, actor, now)
    apply_changes(trustee, changes)
    await publish_event(session, "trustee.updated", trustee_id, Permission.PUBLISHING)


async def move_trustee(session: AsyncSession, *, trustee_id: UUID, after_id: UUID | None) -> None:
    await move_record(session, TrusteeCard, record_id=trustee_id, after_id=after_id)
    await publish_event(session, "trustee.moved", trustee_id, Permission.PUBLISHING)


async def delete_trustee(session: AsyncSession, *, trustee_id: UUID) -> None:
    await session.delete(await get_record(session, TrusteeCard, trustee_id, for_update=True))
    await delete_references(session, owner_ids=[trustee_id])
    await publish_event(session, "trustee.deleted", trustee_id, Permission.PUBLISHING)


async def _publish_photo(
    session: AsyncSession, trustee_id: UUID, photo_key: str | None, actor: Actor, now: datetime
) -> None:
    field_by_file_key = {photo_key: "photoKey"} if photo_key else {}
    await publish_images(
        session, owner_id=trustee_id, field_by_file_key=field_by_file_key, actor=actor, now=now
    )
