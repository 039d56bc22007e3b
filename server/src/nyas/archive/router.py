from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.archive import service
from nyas.archive.schemas import ArchiveItemCreate, ArchiveItemRead, ArchiveItemUpdate, ArchiveQuery
from nyas.auth.dependencies import PublishingActor
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page

router = APIRouter(prefix="/archive", tags=["archive"])


@router.get("")
async def list_archive_items(
    query: Annotated[ArchiveQuery, Query()], _: PublishingActor, session: Transaction
) -> Page[ArchiveItemRead]:
    return await service.list_items(session, query)


@router.post("", **describe_create(ArchiveItemRead))
async def create_archive_item(
    body: ArchiveItemCreate,
    response: Response,
    actor: PublishingActor,
    session: Transaction,
    now: Now,
) -> ArchiveItemRead:
    if await claim_create(session, body, response):
        await service.create_item(session, body=body, actor=actor, now=now)
    return await service.get_item(session, body.id)


@router.get("/{id}")
async def get_archive_item(id: UUID, _: PublishingActor, session: Transaction) -> ArchiveItemRead:
    return await service.get_item(session, id)


@router.patch("/{id}")
async def update_archive_item(
    id: UUID, body: ArchiveItemUpdate, actor: PublishingActor, session: Transaction
) -> ArchiveItemRead:
    await service.update_item(session, item_id=id, body=body, actor=actor)
    return await service.get_item(session, id)


@router.delete("/{id}", status_code=204)
async def delete_archive_item(id: UUID, _: PublishingActor, session: Transaction) -> None:
    await service.delete_item(session, id)
