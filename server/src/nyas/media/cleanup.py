from datetime import timedelta

from sqlalchemy import delete, exists, select, update

from nyas.core.context import AppContext
from nyas.media.models import MediaFile, MediaReference

UNUSED_FILE_LIFETIME = timedelta(days=30)

# A locked row is being attached to a record, or is handled by another process's run.
SELECT_UNUSED_KEYS = (
    select(MediaFile.key)
    .where(~exists().where(MediaReference.file_key == MediaFile.key))
    .with_for_update(skip_locked=True)
)


async def delete_unused_uploads(context: AppContext) -> None:
    """Delete the files that no record has used for `UNUSED_FILE_LIFETIME`."""
    now = context.get_now()
    released_keys = SELECT_UNUSED_KEYS.where(MediaFile.unused_since.is_(None))
    expired_keys = SELECT_UNUSED_KEYS.where(MediaFile.unused_since <= now - UNUSED_FILE_LIFETIME)
    async with context.begin_transaction() as session:
        await session.execute(
            update(MediaFile).where(MediaFile.key.in_(released_keys)).values(unused_since=now)
        )
        deleted_rows = await session.execute(
            delete(MediaFile)
            .where(MediaFile.key.in_(expired_keys))
            .returning(MediaFile.storage_name, MediaFile.thumbnail_storage_name)
        )
        storage_names = [name for row in deleted_rows for name in row if name is not None]
    for name in storage_names:
        await context.storage.delete_file(name)
