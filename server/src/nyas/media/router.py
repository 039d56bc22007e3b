from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from nyas.auth.dependencies import StaffActor
from nyas.core.context import Context, Transaction
from nyas.media import service
from nyas.media.schemas import FileKey

router = APIRouter(prefix="/media", tags=["media"])


@router.get("/{fileKey}", response_class=FileResponse)
async def download_file(
    file_key: Annotated[FileKey, Path(alias="fileKey")],
    actor: StaffActor,
    session: Transaction,
    context: Context,
) -> FileResponse:
    media_file = await service.get_readable_file(session, file_key=file_key, actor=actor)
    return FileResponse(
        context.storage.get_path(media_file.storage_name), media_type=media_file.mime
    )
