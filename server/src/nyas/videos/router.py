from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import PublishingActor
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.ordering import MoveBody
from nyas.core.pagination import Page
from nyas.videos import service
from nyas.videos.schemas import (
    VideoCreate,
    VideoLinkQuery,
    VideoLinkRead,
    VideoQuery,
    VideoRead,
    VideoUpdate,
)

router = APIRouter(prefix="/videos", tags=["videos"])


@router.get("")
async def list_videos(
    query: Annotated[VideoQuery, Query()], _: PublishingActor, session: Transaction
) -> Page[VideoRead]:
    return await service.list_videos(session, query)


@router.post("", **describe_create(VideoRead))
async def create_video(
    body: VideoCreate, response: Response, _: PublishingActor, session: Transaction, now: Now
) -> VideoRead:
    if await claim_create(session, body, response):
        await service.create_video(session, body=body, now=now)
    return await service.get_video(session, body.id)


@router.get("/link")
async def check_video_link(
    query: Annotated[VideoLinkQuery, Query()], _: PublishingActor, session: Transaction
) -> VideoLinkRead:
    """Read the video id from a link, so that it can be played before it is saved."""
    return await service.describe_link(session, query.link)


@router.get("/{id}")
async def get_video(id: UUID, _: PublishingActor, session: Transaction) -> VideoRead:
    return await service.get_video(session, id)


@router.patch("/{id}")
async def update_video(
    id: UUID, body: VideoUpdate, _: PublishingActor, session: Transaction
) -> VideoRead:
    await service.update_video(session, record_id=id, body=body)
    return await service.get_video(session, id)


@router.post("/{id}/move")
async def move_video(
    id: UUID, body: MoveBody, _: PublishingActor, session: Transaction
) -> VideoRead:
    await service.move_video(session, record_id=id, after_id=body.after_id)
    return await service.get_video(session, id)


@router.delete("/{id}", status_code=204)
async def delete_video(id: UUID, _: PublishingActor, session: Transaction) -> None:
    await service.delete_video(session, id)
