from collections.abc import Collection
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from nyas.core.permissions import Actor, Permission
from nyas.core.storage import FileStorage
from nyas.media.models import MediaFile, MediaReference
from nyas.media.processing import PDF_MIME


async def store_document(
    session: AsyncSession,
    *,
    storage: FileStorage,
    content: bytes,
    owner_id: UUID,
    permission: Permission,
    now: datetime,
) -> str:
    """Store a PDF that the server generated for the record `owner_id`, and return its key."""
    key = uuid4().hex
    await storage.write_file(key, content)
    session.add(MediaFile(key=key, created_at=now, storage_name=key, mime=PDF_MIME))
    await session.flush()
    session.add(MediaReference(file_key=key, owner_id=owner_id, permission=permission))
    return key


async def replace_document(
    session: AsyncSession, *, storage: FileStorage, file_key: str, content: bytes
) -> None:
    """Serve `content` under `file_key` once `session` commits."""
    media_file = await session.get_one(MediaFile, file_key)
    # A download may be reading the old content. A row that no record uses leaves it to cleanup.
    session.add(
        MediaFile(
            key=uuid4().hex,
            created_at=media_file.created_at,
            storage_name=media_file.storage_name,
            mime=media_file.mime,
        )
    )
    media_file.storage_name = uuid4().hex
    await storage.write_file(media_file.storage_name, content)


async def get_readable_file(session: AsyncSession, *, file_key: str, actor: Actor) -> MediaFile:
    """Return a file that a record of the actor's uses, or that the actor uploaded and none uses."""
    media_file = await session.get(MediaFile, file_key)
    if media_file is None:
        raise NotFoundError(f"No file has fileKey {file_key}")
    permissions = (
        await session.scalars(
            select(MediaReference.permission).where(MediaReference.file_key == file_key)
        )
    ).all()
    is_own_unused_upload = not permissions and media_file.uploaded_by == actor.user_id
    if not is_own_unused_upload and not any(map(actor.has_permission, permissions)):
        raise ForbiddenError(f"Role {actor.role} may not read fileKey {file_key}")
    return media_file


async def get_public_file(session: AsyncSession, *, file_key: str, now: datetime) -> MediaFile:
    """Return a file that a published record uses. A private file is reported as missing."""
    is_public = exists().where(
        MediaReference.file_key == MediaFile.key, MediaReference.public_from <= now
    )
    media_file = await session.scalar(select(MediaFile).where(MediaFile.key == file_key, is_public))
    if media_file is None:
        raise NotFoundError(f"No public file has fileKey {file_key}")
    return media_file


async def get_attachable_file(
    session: AsyncSession, *, file_key: str, field: str, actor: Actor
) -> MediaFile:
    """Return an upload that the actor may attach, or refuse the request's `field`."""
    error = InvalidInputError(f"{field}: no upload has this key", fields={field: "unknown_file"})
    try:
        media_file = await get_readable_file(session, file_key=file_key, actor=actor)
    except (NotFoundError, ForbiddenError) as cause:
        raise error from cause
    if media_file.uploaded_by is None:
        raise error
    return media_file


async def get_attachable_image(
    session: AsyncSession, *, file_key: str, field: str, actor: Actor
) -> MediaFile:
    """Like `get_attachable_file`, but also refuse a PDF."""
    media_file = await get_attachable_file(session, file_key=file_key, field=field, actor=actor)
    if media_file.mime == PDF_MIME:
        raise InvalidInputError(f"{field}: the upload is a PDF", fields={field: "not_an_image"})
    return media_file


async def set_references(
    session: AsyncSession,
    *,
    owner_id: UUID,
    file_keys: Collection[str],
    permission: Permission,
    public_from: datetime | None = None,
) -> None:
    """Make `file_keys`, checked by `get_attachable_file`, the files that `owner_id` uses.

    `/public/media` serves them from `public_from` on, and never for None.
    """
    await delete_references(session, owner_ids=[owner_id])
    await session.execute(
        update(MediaFile)
        .where(MediaFile.key.in_(file_keys), MediaFile.unused_since.is_not(None))
        .values(unused_since=None)
    )
    session.add_all(
        MediaReference(
            file_key=key, owner_id=owner_id, permission=permission, public_from=public_from
        )
        for key in set(file_keys)
    )


async def delete_references(session: AsyncSession, *, owner_ids: Collection[UUID]) -> None:
    """Release the files of deleted records."""
    await session.execute(delete(MediaReference).where(MediaReference.owner_id.in_(owner_ids)))
