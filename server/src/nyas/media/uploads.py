import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO
from uuid import uuid4

from nyas.core.context import AppContext
from nyas.core.permissions import Actor
from nyas.media.models import MediaFile
from nyas.media.processing import process_upload
from nyas.media.schemas import UploadRead

# A decoded 50-megapixel image takes 200 MB, so the worker count bounds the process's memory.
PROCESSING_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media")


async def store_upload(context: AppContext, *, file: BinaryIO, actor: Actor) -> UploadRead:
    """Validate and store `file`. A failure at any step leaves nothing stored."""
    loop = asyncio.get_running_loop()
    processed = await loop.run_in_executor(PROCESSING_EXECUTOR, process_upload, file)
    key, now = uuid4().hex, context.get_now()
    thumbnail_name = f"{key}-thumbnail"
    try:
        await context.storage.write_file(key, processed.content)
        if processed.thumbnail:
            await context.storage.write_file(thumbnail_name, processed.thumbnail)
        async with context.begin_transaction() as session:
            session.add(
                MediaFile(
                    key=key,
                    created_at=now,
                    storage_name=key,
                    thumbnail_storage_name=thumbnail_name if processed.thumbnail else None,
                    mime=processed.mime,
                    width=processed.width,
                    height=processed.height,
                    uploaded_by=actor.user_id,
                    unused_since=now,
                )
            )
    except Exception:
        await context.storage.delete_file(key)
        await context.storage.delete_file(thumbnail_name)
        raise
    return UploadRead(
        file_key=key, mime=processed.mime, width=processed.width, height=processed.height
    )
