from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from nyas.albums import service as album_service
from nyas.albums.schemas import AlbumRead, PhotoRead
from nyas.archive import service as archive_service
from nyas.archive.schemas import ArchiveItemRead, ArchiveQuery
from nyas.core.context import Context, Now, Transaction
from nyas.core.pagination import Page, PageQuery
from nyas.media import service as media_service
from nyas.media.downloads import FileKeyParameter, SizeParameter, build_file_response
from nyas.public.rate_limits import limit_requests
from nyas.videos import service as video_service
from nyas.videos.schemas import VideoQuery, VideoRead

# Short, so that unpublishing a record also withdraws its files from shared caches.
MEDIA_CACHE_CONTROL = "public, max-age=300"
# Downloads are not counted: one screen of thumbnails is dozens of requests.
READ_LIMIT = limit_requests("gallery", is_crowd_sized=True)

router = APIRouter(prefix="/public", tags=["public"])


@router.get("/albums", dependencies=[READ_LIMIT])
async def list_public_albums(
    query: Annotated[PageQuery, Query()], session: Transaction
) -> Page[AlbumRead]:
    return await album_service.list_albums(session, query)


@router.get("/albums/{id}", dependencies=[READ_LIMIT])
async def get_public_album(id: UUID, session: Transaction) -> AlbumRead:
    return await album_service.get_album(session, id)


@router.get("/albums/{id}/photos", dependencies=[READ_LIMIT])
async def list_public_photos(
    id: UUID, query: Annotated[PageQuery, Query()], session: Transaction
) -> Page[PhotoRead]:
    return await album_service.list_photos(session, album_id=id, query=query)


@router.get("/videos", dependencies=[READ_LIMIT])
async def list_public_videos(
    query: Annotated[VideoQuery, Query()], session: Transaction
) -> Page[VideoRead]:
    return await video_service.list_videos(session, query)


@router.get("/archive", dependencies=[READ_LIMIT])
async def list_public_archive_items(
    query: Annotated[ArchiveQuery, Query()], session: Transaction
) -> Page[ArchiveItemRead]:
    return await archive_service.list_items(session, query)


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
