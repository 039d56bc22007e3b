from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.database import apply_changes, fetch_one, get_record, select_fields
from nyas.core.live_events import publish_event
from nyas.core.ordering import allocate_first_order, move_record
from nyas.core.pagination import Page, fetch_page
from nyas.core.permissions import Permission
from nyas.videos.models import Video
from nyas.videos.schemas import VideoCreate, VideoLinkRead, VideoQuery, VideoRead, VideoUpdate

SELECT_VIDEOS = select_fields(Video, VideoRead)


async def list_videos(session: AsyncSession, query: VideoQuery) -> Page[VideoRead]:
    statement = SELECT_VIDEOS
    if query.category is not None:
        statement = statement.where(Video.category == query.category)
    return await fetch_page(
        session, statement, VideoRead, query=query, sort_key=[Video.order], descending=False
    )


async def get_video(session: AsyncSession, record_id: UUID) -> VideoRead:
    return await fetch_one(session, SELECT_VIDEOS.where(Video.id == record_id), VideoRead)


async def describe_link(session: AsyncSession, video_id: str) -> VideoLinkRead:
    video = await session.scalar(select(Video).where(Video.video_id == video_id).limit(1))
    existing_video = VideoRead.model_validate(video) if video else None
    return VideoLinkRead(video_id=video_id, existing_video=existing_video)


async def create_video(session: AsyncSession, *, body: VideoCreate, now: datetime) -> None:
    order = await allocate_first_order(session, Video)
    fields = body.model_dump(exclude={"link"})
    session.add(Video(created_at=now, order=order, video_id=body.link, **fields))
    await publish_event(session, "video.created", body.id, Permission.PUBLISHING)


async def update_video(session: AsyncSession, *, record_id: UUID, body: VideoUpdate) -> None:
    video = await get_record(session, Video, record_id, for_update=True)
    changes = body.get_changes()
    if "link" in changes:
        changes["video_id"] = changes.pop("link")
    apply_changes(video, changes)
    await publish_event(session, "video.updated", record_id, Permission.PUBLISHING)


async def move_video(session: AsyncSession, *, record_id: UUID, after_id: UUID | None) -> None:
    await move_record(session, Video, record_id=record_id, after_id=after_id)
    await publish_event(session, "video.updated", record_id, Permission.PUBLISHING)


async def delete_video(session: AsyncSession, record_id: UUID) -> None:
    await session.delete(await get_record(session, Video, record_id, for_update=True))
    await publish_event(session, "video.deleted", record_id, Permission.PUBLISHING)
