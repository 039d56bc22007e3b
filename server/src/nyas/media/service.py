from collections.abc import Collection
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from nyas.core.permissions import Actor, Permission
from nyas.core.storage import FileStorage
from nyas.media.models import MediaFile, MediaReference

PDF_MIME = "application/pdf"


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


async def set_references(
    session: AsyncSession, *, owner_id: UUID, file_keys: Collection[str], permission: Permission
) -> None:
    """Make `file_keys`, checked by `get_attachable_file`, the files that `owner_id` uses."""
    await session.execute(delete(MediaReference).where(MediaReference.owner_id == owner_id))
    session.add_all(
        MediaReference(file_key=key, owner_id=owner_id, permission=permission)
        for key in set(file_keys)
    )
