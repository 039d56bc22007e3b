from fastapi import APIRouter
from fastapi.responses import FileResponse

from nyas.core.context import Context, Now, Transaction
from nyas.media import service as media_service
from nyas.media.downloads import FileKeyParameter, SizeParameter, build_file_response

# Short, so that unpublishing a record also withdraws its files from shared caches.
MEDIA_CACHE_CONTROL = "public, max-age=300"

router = APIRouter(prefix="/public", tags=["public"])


@router.get("/media/{fileKey}", response_class=FileResponse)
async def download_public_file(
    file_key: FileKeyParameter,
    session: Transaction,
    context: Context,
    now: Now,
    size: SizeParameter = "full",
) -> FileResponse:
    media_file = await media_service.get_public_file(session, file_key=file_key, now=now)
    return await build_file_response(
        media_file, storage=context.storage, size=size, cache_control=MEDIA_CACHE_CONTROL
    )
