from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.albums.errors import AlbumFullError
from nyas.albums.models import Album, Photo
from nyas.albums.schemas import AlbumCreate, AlbumRead, AlbumUpdate, PhotoCreate, PhotoRead
from nyas.core.database import apply_changes, fetch_one, get_record, select_fields
from nyas.core.errors import InvalidInputError, NotFoundError
from nyas.core.live_events import publish_event
from nyas.core.ordering import allocate_first_order, allocate_last_order, move_record
from nyas.core.pagination import Page, PageQuery, fetch_page
from nyas.core.permissions import Actor, Permission
from nyas.media.service import delete_references, get_attachable_image, set_references

MAX_PHOTO_COUNT = 2000

SELECT_ALBUM_FILE_KEYS = select(Photo.file_key).where(Photo.album_id == Album.id)
SELECT_ALBUMS = select_fields(
    Album,
    AlbumRead,
    cover_file_key=func.coalesce(
        SELECT_ALBUM_FILE_KEYS.where(Photo.id == Album.cover_photo_id).scalar_subquery(),
        SELECT_ALBUM_FILE_KEYS.order_by(Photo.order).limit(1).scalar_subquery(),
    ),
    photo_count=select(func.count()).where(Photo.album_id == Album.id).scalar_subquery(),
)
SELECT_PHOTOS = select_fields(Photo, PhotoRead)


async def list_albums(session: AsyncSession, query: PageQuery) -> Page[AlbumRead]:
    return await fetch_page(
        session, SELECT_ALBUMS, AlbumRead, query=query, sort_key=[Album.order], descending=False
    )


async def get_album(session: AsyncSession, album_id: UUID) -> AlbumRead:
    return await fetch_one(session, SELECT_ALBUMS.where(Album.id == album_id), AlbumRead)


async def create_album(session: AsyncSession, *, body: AlbumCreate, now: datetime) -> None:
    order = await allocate_first_order(session, Album)
    session.add(Album(created_at=now, order=order, **body.model_dump()))
    await publish_event(session, "album.created", body.id, Permission.PUBLISHING)


async def update_album(session: AsyncSession, *, album_id: UUID, body: AlbumUpdate) -> None:
    album = await get_record(session, Album, album_id, for_update=True)
    is_cover_in_album = exists().where(Photo.id == body.cover_photo_id, Photo.album_id == album_id)
    if body.cover_photo_id is not None and not await session.scalar(select(is_cover_in_album)):
        raise InvalidInputError(
            f"coverPhotoId {body.cover_photo_id} is not a photo of this album",
            fields={"coverPhotoId": "unknown_photo"},
        )
    apply_changes(album, body.get_changes())
    await _publish_album_update(session, album_id)


async def move_album(session: AsyncSession, *, album_id: UUID, after_id: UUID | None) -> None:
    await move_record(session, Album, record_id=album_id, after_id=after_id)
    await _publish_album_update(session, album_id)


async def delete_album(session: AsyncSession, album_id: UUID) -> None:
    album = await get_record(session, Album, album_id, for_update=True)
    photo_ids = await session.scalars(
        delete(Photo).where(Photo.album_id == album_id).returning(Photo.id)
    )
    await delete_references(session, owner_ids=photo_ids.all())
    await session.delete(album)
    await publish_event(session, "album.deleted", album_id, Permission.PUBLISHING)


async def list_photos(
    session: AsyncSession, *, album_id: UUID, query: PageQuery
) -> Page[PhotoRead]:
    await get_record(session, Album, album_id)
    statement = SELECT_PHOTOS.where(Photo.album_id == album_id)
    return await fetch_page(
        session, statement, PhotoRead, query=query, sort_key=[Photo.order], descending=False
    )


async def get_photo(session: AsyncSession, *, album_id: UUID, photo_id: UUID) -> PhotoRead:
    statement = SELECT_PHOTOS.where(Photo.album_id == album_id, Photo.id == photo_id)
    return await fetch_one(session, statement, PhotoRead)


async def add_photo(
    session: AsyncSession, *, album_id: UUID, body: PhotoCreate, actor: Actor, now: datetime
) -> None:
    await get_record(session, Album, album_id, for_update=True)
    is_in_album = Photo.album_id == album_id
    photo_count = (await session.execute(select(func.count()).where(is_in_album))).scalar_one()
    if photo_count >= MAX_PHOTO_COUNT:
        raise AlbumFullError(
            f"An album holds at most {MAX_PHOTO_COUNT} photos", max_photo_count=MAX_PHOTO_COUNT
        )
    image = await get_attachable_image(
        session, file_key=body.file_key, field="fileKey", actor=actor
    )
    session.add(
        Photo(
            id=body.id,
            created_at=now,
            album_id=album_id,
            file_key=image.key,
            width=image.width,
            height=image.height,
            order=await allocate_last_order(session, Photo, scope=is_in_album),
        )
    )
    await set_references(
        session,
        owner_id=body.id,
        file_keys=[image.key],
        permission=Permission.PUBLISHING,
        public_from=now,
    )
    await _publish_album_update(session, album_id)


async def move_photo(
    session: AsyncSession, *, album_id: UUID, photo_id: UUID, after_id: UUID | None
) -> None:
    await get_record(session, Album, album_id, for_update=True)
    await move_record(
        session, Photo, record_id=photo_id, after_id=after_id, scope=Photo.album_id == album_id
    )
    await _publish_album_update(session, album_id)


async def delete_photo(session: AsyncSession, *, album_id: UUID, photo_id: UUID) -> None:
    await get_record(session, Album, album_id, for_update=True)
    deleted_id = await session.scalar(
        delete(Photo).where(Photo.album_id == album_id, Photo.id == photo_id).returning(Photo.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"Album {album_id} has no photo with id {photo_id}")
    await delete_references(session, owner_ids=[photo_id])
    await _publish_album_update(session, album_id)


async def _publish_album_update(session: AsyncSession, album_id: UUID) -> None:
    await publish_event(session, "album.updated", album_id, Permission.PUBLISHING)
