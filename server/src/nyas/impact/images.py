from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.permissions import Actor, Permission
from nyas.media.service import get_attachable_image, set_references


async def publish_images(
    session: AsyncSession,
    *,
    owner_id: UUID,
    field_by_file_key: Mapping[str, str],
    actor: Actor,
    now: datetime,
) -> None:
    """Make these the public images of `owner_id`, or refuse the field of one that is unusable."""
    for file_key, field in field_by_file_key.items():
        await get_attachable_image(session, file_key=file_key, field=field, actor=actor)
    await set_references(
        session,
        owner_id=owner_id,
        file_keys=list(field_by_file_key),
        permission=Permission.PUBLISHING,
        public_from=now,
    )
