from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.auth.models import User
from nyas.comments.errors import CommentHiddenError
from nyas.comments.models import Comment, CommentStatus
from nyas.comments.queries import check_post_is_public
from nyas.comments.schemas import CommentCreate, ReplyCreate
from nyas.core.database import get_record
from nyas.core.errors import NotFoundError
from nyas.core.live_events import publish_event
from nyas.core.permissions import Actor, Permission


async def create_comment(session: AsyncSession, *, body: CommentCreate, now: datetime) -> None:
    """Queue a devotee's comment on a public post, or reply to a public comment."""
    await check_post_is_public(session, post_id=body.post_id, now=now)
    comment = Comment(
        created_at=now, status=CommentStatus.PENDING, is_official=False, **body.model_dump()
    )
    if body.parent_id is not None:
        root = await _get_public_root(session, post_id=body.post_id, comment_id=body.parent_id)
        comment.parent_id, comment.parent_entry_number = root.id, root.entry_number
    session.add(comment)
    await publish_event(session, "comment.created", body.id, Permission.COMMENTS)


async def create_reply(
    session: AsyncSession, *, comment_id: UUID, body: ReplyCreate, actor: Actor, now: datetime
) -> None:
    """Publish an official reply, and approve what it answers so that devotees see both."""
    comment = await get_record(session, Comment, comment_id)
    ancestors = await _lock_comments(session, {comment.id, comment.parent_id or comment.id})
    if any(ancestor.status is CommentStatus.HIDDEN for ancestor in ancestors):
        raise CommentHiddenError(f"Comment {comment_id} or its parent has status hidden")
    await _set_status(session, ancestors, CommentStatus.APPROVED)
    root = ancestors[0]
    user = await get_record(session, User, actor.user_id)
    session.add(
        Comment(
            id=body.id,
            created_at=now,
            post_id=comment.post_id,
            parent_id=root.id,
            parent_entry_number=root.entry_number,
            author_name=user.name,
            text=body.text,
            status=CommentStatus.APPROVED,
            is_official=True,
        )
    )
    await publish_event(session, "comment.created", body.id, Permission.COMMENTS)


async def moderate_comments(
    session: AsyncSession, *, comment_ids: Collection[UUID], status: CommentStatus
) -> None:
    """Give `status` to all of `comment_ids`, or to none if one does not exist."""
    await _set_status(session, await _lock_comments(session, set(comment_ids)), status)


async def _lock_comments(session: AsyncSession, comment_ids: set[UUID]) -> Sequence[Comment]:
    """Lock and return the comments oldest first, so that two selections cannot deadlock."""
    statement = (
        select(Comment)
        .where(Comment.id.in_(comment_ids))
        .order_by(Comment.entry_number)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    comments = (await session.scalars(statement)).all()
    if missing_ids := comment_ids - {comment.id for comment in comments}:
        raise NotFoundError(f"No Comment has id {min(missing_ids)}")
    return comments


async def _set_status(
    session: AsyncSession, comments: Collection[Comment], status: CommentStatus
) -> None:
    for comment in comments:
        if comment.status is not status:
            comment.status = status
            await publish_event(session, "comment.updated", comment.id, Permission.COMMENTS)


async def _get_public_root(session: AsyncSession, *, post_id: UUID, comment_id: UUID) -> Comment:
    """Return the top-level comment above `comment_id`, or that comment if it is top-level."""
    comment = await session.get(Comment, comment_id)
    if comment is None or comment.post_id != post_id or comment.status != CommentStatus.APPROVED:
        raise NotFoundError(f"Post {post_id} has no public comment with the given parentId")
    if comment.parent_id is None:
        return comment
    return await _get_public_root(session, post_id=post_id, comment_id=comment.parent_id)
