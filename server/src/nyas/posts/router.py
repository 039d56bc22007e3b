from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import PublishingActor
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page
from nyas.posts import queries, service
from nyas.posts.schemas import PostCreate, PostPublish, PostQuery, PostRead, PostSummary, PostUpdate

router = APIRouter(prefix="/posts", tags=["posts"])


@router.get("")
async def list_posts(
    query: Annotated[PostQuery, Query()], _: PublishingActor, session: Transaction
) -> Page[PostSummary]:
    return await queries.list_posts(session, query)


@router.post("", **describe_create(PostRead))
async def create_post(
    body: PostCreate, response: Response, actor: PublishingActor, session: Transaction, now: Now
) -> PostRead:
    if await claim_create(session, body, response):
        await service.create_post(session, body=body, actor=actor, now=now)
    return await queries.get_post(session, body.id)


@router.get("/{id}")
async def get_post(id: UUID, _: PublishingActor, session: Transaction) -> PostRead:
    return await queries.get_post(session, id)


@router.patch("/{id}")
async def update_post(
    id: UUID, body: PostUpdate, actor: PublishingActor, session: Transaction, now: Now
) -> PostRead:
    await service.update_post(session, post_id=id, body=body, actor=actor, now=now)
    return await queries.get_post(session, id)


@router.delete("/{id}", status_code=204)
async def delete_post(id: UUID, _: PublishingActor, session: Transaction) -> None:
    await service.delete_post(session, id)


@router.post("/{id}/publish")
async def publish_post(
    id: UUID,
    actor: PublishingActor,
    session: Transaction,
    now: Now,
    body: PostPublish | None = None,
) -> PostRead:
    version = body.version if body else None
    await service.publish_post(session, post_id=id, version=version, actor=actor, now=now)
    return await queries.get_post(session, id)


@router.post("/{id}/unpublish")
async def unpublish_post(
    id: UUID, actor: PublishingActor, session: Transaction, now: Now
) -> PostRead:
    await service.unpublish_post(session, post_id=id, actor=actor, now=now)
    return await queries.get_post(session, id)
