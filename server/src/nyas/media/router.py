from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from nyas.auth.dependencies import PublishingActor, StaffActor
from nyas.core.context import Context, Transaction
from nyas.core.uploads import describe_upload, receive_upload
from nyas.media import service
from nyas.media.downloads import FileKeyParameter, SizeParameter, build_file_response
from nyas.media.schemas import UploadRead
from nyas.media.uploads import store_upload

UPLOAD_CACHE_CONTROL = "private, max-age=31536000, immutable"

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=201, openapi_extra=describe_upload())
async def upload_file(
    request: Request, actor: PublishingActor, session: Transaction, context: Context
) -> UploadRead:
    async with receive_upload(request, session) as (upload, _):
        return await store_upload(context, file=upload.file, actor=actor)


@router.get("/{fileKey}", response_class=FileResponse)
async def download_file(
    file_key: FileKeyParameter,
    actor: StaffActor,
    session: Transaction,
    context: Context,
    size: SizeParameter = "full",
) -> FileResponse:
    media_file = await service.get_readable_file(session, file_key=file_key, actor=actor)
    # An upload never changes, but a generated document does: voiding stamps a receipt.
    cache_control = "no-store" if media_file.uploaded_by is None else UPLOAD_CACHE_CONTROL
    return await build_file_response(
        media_file, storage=context.storage, size=size, cache_control=cache_control
    )
