from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.comments import queries as comment_queries
from nyas.comments.schemas import CommentCreate, PublicCommentRead
from nyas.comments.service import create_comment
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page, PageQuery
from nyas.posts import queries as post_queries
from nyas.posts.schemas import PublicPostQuery, PublicPostRead, PublicPostSummary
from nyas.public.rate_limits import limit_requests
from nyas.public.schemas import SubmissionRead

router = APIRouter(prefix="/public", tags=["public"])

READ_LIMIT = limit_requests("posts", is_crowd_sized=True)


@router.get("/posts", dependencies=[READ_LIMIT])
async def list_public_posts(
    query: Annotated[PublicPostQuery, Query()], session: Transaction, now: Now
) -> Page[PublicPostSummary]:
    return await post_queries.list_public_posts(session, query=query, now=now)


@router.get("/posts/{id}", dependencies=[READ_LIMIT])
async def get_public_post(id: UUID, session: Transaction, now: Now) -> PublicPostRead:
    return await post_queries.get_public_post(session, post_id=id, now=now)


@router.get("/posts/{id}/comments", dependencies=[READ_LIMIT])
async def list_public_comments(
    id: UUID, query: Annotated[PageQuery, Query()], session: Transaction, now: Now
) -> Page[PublicCommentRead]:
    return await comment_queries.list_public_comments(session, post_id=id, query=query, now=now)


@router.post(
    "/comments", dependencies=[limit_requests("comments")], **describe_create(SubmissionRead)
)
async def submit_comment(
    body: CommentCreate, response: Response, session: Transaction, now: Now
) -> SubmissionRead:
    if await claim_create(session, body, response):
        await create_comment(session, body=body, now=now)
    return SubmissionRead(id=body.id)
