import asyncio
from typing import Annotated, Literal

from fastapi import Path, Query
from fastapi.responses import FileResponse

from nyas.core.errors import NotFoundError, StorageUnavailableError
from nyas.core.storage import FileStorage
from nyas.media.models import MediaFile
from nyas.media.processing import JPEG_MIME
from nyas.media.schemas import FileKey

FileKeyParameter = Annotated[FileKey, Path(alias="fileKey")]
SizeParameter = Annotated[
    Literal["full", "thumbnail"], Query(description="Only an image has a thumbnail.")
]


async def build_file_response(
    media_file: MediaFile, *, storage: FileStorage, size: SizeParameter, cache_control: str
) -> FileResponse:
    if size == "full":
        name, mime = media_file.storage_name, media_file.mime
    elif media_file.thumbnail_storage_name is not None:
        name, mime = media_file.thumbnail_storage_name, JPEG_MIME
    else:
        raise NotFoundError(f"fileKey {media_file.key} has no thumbnail")
    path = storage.get_path(name)
    try:
        stat_result = await asyncio.to_thread(path.stat)
    except OSError as error:
        message = f"Cannot read fileKey {media_file.key} from MEDIA_DIRECTORY: {error.strerror}"
        raise StorageUnavailableError(message) from error
    return FileResponse(
        path, media_type=mime, stat_result=stat_result, headers={"Cache-Control": cache_control}
    )
