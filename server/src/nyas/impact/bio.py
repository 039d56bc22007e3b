from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.database import acquire_lock, apply_changes
from nyas.core.live_events import publish_event
from nyas.core.permissions import Actor, Permission
from nyas.impact.errors import BioVersionConflictError
from nyas.impact.images import publish_images
from nyas.impact.models import BIO_ID, Bio
from nyas.impact.schemas import BioUpdate
from nyas.media.markdown import find_file_keys

BIO_LOCK = "bio"


async def get_bio(session: AsyncSession) -> Bio:
    """Return the stored biography, or an empty one that is not stored."""
    return await session.get(Bio, BIO_ID) or Bio(id=BIO_ID, body="", version=0)


async def update_bio(session: AsyncSession, *, body: BioUpdate, actor: Actor, now: datetime) -> Bio:
    await acquire_lock(session, BIO_LOCK)
    bio = await get_bio(session)
    changes = body.model_dump(exclude_unset=True, exclude={"version"})
    # A retry of a save that succeeded changes nothing, so its old version is no conflict.
    if all(getattr(bio, name) == value for name, value in changes.items()):
        return bio
    if body.version not in (None, bio.version):
        raise BioVersionConflictError(
            f"version {body.version} is not the current version {bio.version}", version=bio.version
        )

    field_by_file_key = dict.fromkeys(find_file_keys(changes.get("body", bio.body)), "body")
    if photo_key := changes.get("photo_key", bio.photo_key):
        field_by_file_key[photo_key] = "photoKey"
    await publish_images(
        session, owner_id=BIO_ID, field_by_file_key=field_by_file_key, actor=actor, now=now
    )
    apply_changes(bio, changes | {"version": bio.version + 1, "updated_at": now})
    session.add(bio)
    await publish_event(session, "bio.updated", BIO_ID, Permission.PUBLISHING)
    return bio
