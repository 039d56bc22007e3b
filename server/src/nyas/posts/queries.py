"""Reads posts for staff and for the devotee app."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from nyas.auth.models import User
from nyas.core.database import AnySelect, fetch_one, select_fields
from nyas.core.pagination import Page, fetch_page
from nyas.core.search import match_text
from nyas.posts.models import Post, PostKind, match_public_posts
from nyas.posts.schemas import (
    PostQuery,
    PostRead,
    PostSummary,
    PublicPostQuery,
    PublicPostRead,
    PublicPostSummary,
)


def _select_posts(schema: type[PostSummary]) -> AnySelect:
    author, editor = aliased(User), aliased(User)
    return (
        select_fields(Post, schema, author_name=author.name, updated_by_name=editor.name)
        .join(author, author.id == Post.author_id)
        .join(editor, editor.id == Post.updated_by)
    )


SELECT_SUMMARIES = _select_posts(PostSummary)
SELECT_POSTS = _select_posts(PostRead)


async def list_posts(session: AsyncSession, query: PostQuery) -> Page[PostSummary]:
    """List the most recently changed posts first, without their bodies."""
    statement = SELECT_SUMMARIES.where(*_build_filters(query))
    if query.status is not None:
        statement = statement.where(Post.status == query.status)
    sort_key = [Post.updated_at, Post.id]
    return await fetch_page(
        session, statement, PostSummary, query=query, sort_key=sort_key, descending=True
    )


async def get_post(session: AsyncSession, post_id: UUID) -> PostRead:
    return await fetch_one(session, SELECT_POSTS.where(Post.id == post_id), PostRead)


async def list_public_posts(
    session: AsyncSession, *, query: PublicPostQuery, now: datetime
) -> Page[PublicPostSummary]:
    statement = select_fields(Post, PublicPostSummary).where(
        match_public_posts(now), *_build_filters(query)
    )
    sort_key = [Post.published_at, Post.id]
    return await fetch_page(
        session, statement, PublicPostSummary, query=query, sort_key=sort_key, descending=True
    )


async def get_public_post(session: AsyncSession, *, post_id: UUID, now: datetime) -> PublicPostRead:
    statement = select_fields(Post, PublicPostRead).where(
        Post.id == post_id, match_public_posts(now)
    )
    return await fetch_one(session, statement, PublicPostRead)


def _build_filters(query: PublicPostQuery) -> list[ColumnElement[bool]]:
    filters = []
    if query.kind is not None:
        filters.append(Post.kind == query.kind)
    if query.is_news is not None:
        filters.append(Post.kind == PostKind.NEWS if query.is_news else Post.kind != PostKind.NEWS)
    if query.category is not None:
        filters.append(Post.category == query.category)
    if query.search:
        filters.append(match_text(query.search, Post.title, Post.tag_text, Post.body))
    return filters
