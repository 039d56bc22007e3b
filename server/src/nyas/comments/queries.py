"""Reads comments for staff and for the devotee app."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from nyas.comments.models import Comment, CommentStatus
from nyas.comments.schemas import (
    CommentQuery,
    CommentRead,
    PublicCommentRead,
    ThreadQuery,
    ThreadRead,
)
from nyas.core.database import AnySelect, fetch_one, select_fields
from nyas.core.errors import NotFoundError
from nyas.core.pagination import Page, PageQuery, fetch_page
from nyas.core.search import match_text
from nyas.posts.models import Post, match_public_posts

Parent = aliased(Comment)

THREAD_SORT_KEY = [Comment.root_entry_number, Comment.entry_number]
SELECT_COMMENTS = (
    select_fields(
        Comment, CommentRead, post_title=Post.title, parent_author_name=Parent.author_name
    )
    .join(Post, Post.id == Comment.post_id)
    .outerjoin(Parent, Parent.id == Comment.parent_id)
)


async def list_comments(session: AsyncSession, query: CommentQuery) -> Page[CommentRead]:
    """List one post's comments in reading order, or those of all posts newest first."""
    statement = SELECT_COMMENTS
    if query.status is not None:
        statement = statement.where(Comment.status == query.status)
    is_thread = query.post_id is not None
    if is_thread:
        statement = statement.where(Comment.post_id == query.post_id)
    sort_key = THREAD_SORT_KEY if is_thread else [Comment.entry_number]
    return await fetch_page(
        session, statement, CommentRead, query=query, sort_key=sort_key, descending=not is_thread
    )


async def get_comment(session: AsyncSession, comment_id: UUID) -> CommentRead:
    return await fetch_one(session, SELECT_COMMENTS.where(Comment.id == comment_id), CommentRead)


async def list_public_comments(
    session: AsyncSession, *, post_id: UUID, query: PageQuery, now: datetime
) -> Page[PublicCommentRead]:
    """List approved comments, without the replies to those that are not approved."""
    await check_post_is_public(session, post_id=post_id, now=now)
    statement = (
        select_fields(Comment, PublicCommentRead)
        .outerjoin(Parent, Parent.id == Comment.parent_id)
        .where(
            Comment.post_id == post_id,
            Comment.status == CommentStatus.APPROVED,
            or_(Comment.parent_id.is_(None), Parent.status == CommentStatus.APPROVED),
        )
    )
    return await fetch_page(
        session,
        statement,
        PublicCommentRead,
        query=query,
        sort_key=THREAD_SORT_KEY,
        descending=False,
    )


async def check_post_is_public(session: AsyncSession, *, post_id: UUID, now: datetime) -> None:
    if not await session.scalar(
        select(exists().where(Post.id == post_id, match_public_posts(now)))
    ):
        raise NotFoundError(f"No public post has id {post_id}")


async def list_threads(
    session: AsyncSession, *, query: ThreadQuery, now: datetime
) -> Page[ThreadRead]:
    statement = _select_threads(now)
    if query.search:
        statement = statement.where(match_text(query.search, Post.title))
    sort_key = [Post.created_at, Post.id]
    return await fetch_page(
        session, statement, ThreadRead, query=query, sort_key=sort_key, descending=True
    )


async def get_thread(session: AsyncSession, *, post_id: UUID, now: datetime) -> ThreadRead:
    return await fetch_one(session, _select_threads(now).where(Post.id == post_id), ThreadRead)


def _select_threads(now: datetime) -> AnySelect:
    """Select the posts that are public or have comments. A Moderator may not see other drafts."""
    belongs_to_post = Comment.post_id == Post.id
    count_comments = select(func.count()).where(belongs_to_post)
    comment_count = count_comments.scalar_subquery()
    return select_fields(
        Post,
        ThreadRead,
        post_id=Post.id,
        is_public=match_public_posts(now),
        comment_count=comment_count,
        pending_count=count_comments.where(
            Comment.status == CommentStatus.PENDING
        ).scalar_subquery(),
    ).where(or_(match_public_posts(now), comment_count > 0))
