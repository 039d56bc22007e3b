from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.archive.models import ArchiveItem
from nyas.archive.schemas import ArchiveItemCreate, ArchiveItemRead, ArchiveItemUpdate, ArchiveQuery
from nyas.core.database import apply_changes, fetch_one, get_record, select_fields
from nyas.core.live_events import publish_event
from nyas.core.pagination import Page, fetch_page
from nyas.core.permissions import Actor, Permission
from nyas.core.search import match_text
from nyas.media.service import delete_references, get_attachable_file, set_references

SELECT_ITEMS = select_fields(ArchiveItem, ArchiveItemRead)


async def list_items(session: AsyncSession, query: ArchiveQuery) -> Page[ArchiveItemRead]:
    """List the most recent coverage first."""
    statement = SELECT_ITEMS
    if query.search:
        statement = statement.where(
            match_text(query.search, ArchiveItem.outlet, ArchiveItem.caption)
        )
    sort_key = [ArchiveItem.date, ArchiveItem.created_at, ArchiveItem.id]
    return await fetch_page(
        session, statement, ArchiveItemRead, query=query, sort_key=sort_key, descending=True
    )


async def get_item(session: AsyncSession, item_id: UUID) -> ArchiveItemRead:
    return await fetch_one(session, SELECT_ITEMS.where(ArchiveItem.id == item_id), ArchiveItemRead)


async def create_item(
    session: AsyncSession, *, body: ArchiveItemCreate, actor: Actor, now: datetime
) -> None:
    item = ArchiveItem(created_at=now, **body.model_dump())
    await _attach_scan(session, item=item, actor=actor)
    session.add(item)
    await publish_event(session, "archive_item.created", body.id, Permission.PUBLISHING)


async def update_item(
    session: AsyncSession, *, item_id: UUID, body: ArchiveItemUpdate, actor: Actor
) -> None:
    item = await get_record(session, ArchiveItem, item_id, for_update=True)
    if "file_key" in apply_changes(item, body.get_changes()):
        await _attach_scan(session, item=item, actor=actor)
    await publish_event(session, "archive_item.updated", item_id, Permission.PUBLISHING)


async def delete_item(session: AsyncSession, item_id: UUID) -> None:
    await session.delete(await get_record(session, ArchiveItem, item_id, for_update=True))
    await delete_references(session, owner_ids=[item_id])
    await publish_event(session, "archive_item.deleted", item_id, Permission.PUBLISHING)


async def _attach_scan(session: AsyncSession, *, item: ArchiveItem, actor: Actor) -> None:
    scan = await get_attachable_file(session, file_key=item.file_key, field="fileKey", actor=actor)
    item.mime = scan.mime
    await set_references(
        session,
        owner_id=item.id,
        file_keys=[scan.key],
        permission=Permission.PUBLISHING,
        public_from=item.created_at,
    )
