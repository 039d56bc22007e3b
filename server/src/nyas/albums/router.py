from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from nyas.albums import service
from nyas.albums.schemas import AlbumCreate, AlbumRead, AlbumUpdate, PhotoCreate, PhotoRead
from nyas.auth.dependencies import PublishingActor
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.ordering import MoveBody
from nyas.core.pagination import Page, PageQuery

PhotoId = Annotated[UUID, Path(alias="photoId")]

router = APIRouter(prefix="/albums", tags=["albums"])


@router.get("")
async def list_albums(
    query: Annotated[PageQuery, Query()], _: PublishingActor, session: Transaction
) -> Page[AlbumRead]:
    return await service.list_albums(session, query)


@router.post("", **describe_create(AlbumRead))
async def create_album(
    body: AlbumCreate, response: Response, _: PublishingActor, session: Transaction, now: Now
) -> AlbumRead:
    if await claim_create(session, body, response):
        await service.create_album(session, body=body, now=now)
    return await service.get_album(session, body.id)


@router.get("/{id}")
async def get_album(id: UUID, _: PublishingActor, session: Transaction) -> AlbumRead:
    return await service.get_album(session, id)


@router.patch("/{id}")
async def update_album(
    id: UUID, body: AlbumUpdate, _: PublishingActor, session: Transaction
) -> AlbumRead:
    await service.update_album(session, album_id=id, body=body)
    return await service.get_album(session, id)


@router.post("/{id}/move")
async def move_album(
    id: UUID, body: MoveBody, _: PublishingActor, session: Transaction
) -> AlbumRead:
    await service.move_album(session, album_id=id, after_id=body.after_id)
    return await service.get_album(session, id)


@router.delete("/{id}", status_code=204)
async def delete_album(id: UUID, _: PublishingActor, session: Transaction) -> None:
    await service.delete_album(session, id)


@router.get("/{id}/photos")
async def list_photos(
    id: UUID, query: Annotated[PageQuery, Query()], _: PublishingActor, session: Transaction
) -> Page[PhotoRead]:
    return await service.list_photos(session, album_id=id, query=query)


@router.post("/{id}/photos", **describe_create(PhotoRead))
async def add_photo(
    id: UUID,
    body: PhotoCreate,
    response: Response,
    actor: PublishingActor,
    session: Transaction,
    now: Now,
) -> PhotoRead:
    if await claim_create(session, body, response):
        await service.add_photo(session, album_id=id, body=body, actor=actor, now=now)
    return await service.get_photo(session, album_id=id, photo_id=body.id)


@router.post("/{id}/photos/{photoId}/move")
async def move_photo(
    id: UUID, photo_id: PhotoId, body: MoveBody, _: PublishingActor, session: Transaction
) -> PhotoRead:
    await service.move_photo(session, album_id=id, photo_id=photo_id, after_id=body.after_id)
    return await service.get_photo(session, album_id=id, photo_id=photo_id)


@router.delete("/{id}/photos/{photoId}", status_code=204)
async def delete_photo(
    id: UUID, photo_id: PhotoId, _: PublishingActor, session: Transaction
) -> None:
    await service.delete_photo(session, album_id=id, photo_id=photo_id)
