from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import CommentsActor
from nyas.comments import queries, service
from nyas.comments.models import CommentStatus
from nyas.comments.schemas import (
    CommentCreate,
    CommentModeration,
    CommentQuery,
    CommentRead,
    ReplyCreate,
    ThreadQuery,
    ThreadRead,
)
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page

router = APIRouter(prefix="/comments", tags=["comments"])


@router.get("")
async def list_comments(
    query: Annotated[CommentQuery, Query()], _: CommentsActor, session: Transaction
) -> Page[CommentRead]:
    return await queries.list_comments(session, query)


@router.post("", **describe_create(CommentRead))
async def create_comment(
    body: CommentCreate, response: Response, _: CommentsActor, session: Transaction, now: Now
) -> CommentRead:
    if await claim_create(session, body, response):
        await service.create_comment(session, body=body, now=now)
    return await queries.get_comment(session, body.id)


@router.get("/threads")
async def list_threads(
    query: Annotated[ThreadQuery, Query()], _: CommentsActor, session: Transaction, now: Now
) -> Page[ThreadRead]:
    return await queries.list_threads(session, query=query, now=now)


@router.get("/threads/{id}")
async def get_thread(id: UUID, _: CommentsActor, session: Transaction, now: Now) -> ThreadRead:
    return await queries.get_thread(session, post_id=id, now=now)


@router.post("/moderate", status_code=204)
async def moderate_comments(
    body: CommentModeration, _: CommentsActor, session: Transaction
) -> None:
    await service.moderate_comments(session, comment_ids=body.ids, status=body.status)


@router.post("/{id}/approve")
async def approve_comment(id: UUID, _: CommentsActor, session: Transaction) -> CommentRead:
    await service.moderate_comments(session, comment_ids=[id], status=CommentStatus.APPROVED)
    return await queries.get_comment(session, id)


@router.post("/{id}/hide")
async def hide_comment(id: UUID, _: CommentsActor, session: Transaction) -> CommentRead:
    await service.moderate_comments(session, comment_ids=[id], status=CommentStatus.HIDDEN)
    return await queries.get_comment(session, id)


@router.post("/{id}/reply", **describe_create(CommentRead))
async def create_reply(
    id: UUID,
    body: ReplyCreate,
    response: Response,
    actor: CommentsActor,
    session: Transaction,
    now: Now,
) -> CommentRead:
    if await claim_create(session, body, response):
        await service.create_reply(session, comment_id=id, body=body, actor=actor, now=now)
    return await queries.get_comment(session, body.id)
