from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.database import apply_changes, get_record
from nyas.core.errors import InvalidInputError
from nyas.core.live_events import publish_event
from nyas.core.permissions import Actor, Permission
from nyas.media.markdown import find_file_keys
from nyas.media.service import delete_references, get_attachable_image, set_references
from nyas.posts.errors import PostVersionConflictError
from nyas.posts.excerpts import build_excerpt
from nyas.posts.models import Post, PostKind, PostStatus
from nyas.posts.schemas import PostCreate, PostUpdate


async def create_post(
    session: AsyncSession, *, body: PostCreate, actor: Actor, now: datetime
) -> None:
    await _check_files(session, cover_key=body.cover_key, markdown=body.body, actor=actor)
    post = Post(
        created_at=now,
        author_id=actor.user_id,
        status=PostStatus.DRAFT,
        version=0,
        **body.model_dump(),
    )
    await _save_version(session, post=post, event_type="post.created", actor=actor, now=now)


async def update_post(
    session: AsyncSession, *, post_id: UUID, body: PostUpdate, actor: Actor, now: datetime
) -> None:
    """Save over `body.version`. A save that changes nothing is a retry, and always succeeds."""
    post = await get_record(session, Post, post_id, for_update=True)
    changes = body.get_changes()
    del changes["version"]
    if all(getattr(post, name) == value for name, value in changes.items()):
        return
    _check_version(post, body.version)
    await _check_files(session, cover_key=body.cover_key, markdown=body.body or "", actor=actor)
    apply_changes(post, changes)
    await _save_version(session, post=post, event_type="post.updated", actor=actor, now=now)


async def publish_post(
    session: AsyncSession, *, post_id: UUID, version: int | None, actor: Actor, now: datetime
) -> None:
    """Publish a draft. With a `version`, refuse to publish a text that the caller has not seen."""
    post = await get_record(session, Post, post_id, for_update=True)
    if post.status is PostStatus.PUBLISHED:
        return
    if version is not None:
        _check_version(post, version)
    post.status = PostStatus.PUBLISHED
    await _save_version(session, post=post, event_type="post.published", actor=actor, now=now)
    await publish_event(session, "thread.updated", post_id, Permission.COMMENTS)


async def unpublish_post(
    session: AsyncSession, *, post_id: UUID, actor: Actor, now: datetime
) -> None:
    post = await get_record(session, Post, post_id, for_update=True)
    if post.status is PostStatus.DRAFT:
        return
    post.status = PostStatus.DRAFT
    await _save_version(session, post=post, event_type="post.unpublished", actor=actor, now=now)
    await publish_event(session, "thread.updated", post_id, Permission.COMMENTS)


async def delete_post(session: AsyncSession, post_id: UUID) -> None:
    """Delete a post. The database deletes its comments."""
    await session.delete(await get_record(session, Post, post_id, for_update=True))
    await delete_references(session, owner_ids=[post_id])
    await publish_event(session, "post.deleted", post_id, Permission.PUBLISHING)
    await publish_event(session, "thread.deleted", post_id, Permission.COMMENTS)


async def _save_version(
    session: AsyncSession, *, post: Post, event_type: str, actor: Actor, now: datetime
) -> None:
    """Validate a changed `post`, and update all that derives from its content and status."""
    _check_required_fields(post)
    is_published = post.status is PostStatus.PUBLISHED
    if is_published and post.published_at is None:
        post.published_at = now
    post.version += 1
    post.updated_at = now
    post.updated_by = actor.user_id
    post.excerpt = build_excerpt(post.body)
    post.tag_text = "\n".join(post.tags)
    session.add(post)

    file_keys = find_file_keys(post.body)
    if post.cover_key is not None:
        file_keys.add(post.cover_key)
    await set_references(
        session,
        owner_id=post.id,
        file_keys=file_keys,
        permission=Permission.PUBLISHING,
        public_from=post.published_at if is_published else None,
    )
    await publish_event(session, event_type, post.id, Permission.PUBLISHING)


def _check_version(post: Post, version: int) -> None:
    if version != post.version:
        raise PostVersionConflictError(
            f"version {version} is not the current version {post.version} of post {post.id}",
            current_version=post.version,
        )


def _check_required_fields(post: Post) -> None:
    if (post.kind is PostKind.NEWS) != (post.category is not None):
        raise InvalidInputError(
            f"category must be set if and only if kind is news; kind is {post.kind}",
            fields={"category": "missing" if post.category is None else "extra_forbidden"},
        )
    if post.status is PostStatus.DRAFT:
        return
    texts = {"title": post.title, "body": post.body}
    fields: dict[str, JsonValue] = {
        name: "missing" for name, text in texts.items() if not text.strip()
    }
    if fields:
        message = f"{' and '.join(fields)} must not be blank in a published post"
        raise InvalidInputError(message, fields=fields)


async def _check_files(
    session: AsyncSession, *, cover_key: str | None, markdown: str, actor: Actor
) -> None:
    if cover_key is not None:
        await get_attachable_image(session, file_key=cover_key, field="coverKey", actor=actor)
    for file_key in sorted(find_file_keys(markdown)):
        await get_attachable_image(session, file_key=file_key, field="body", actor=actor)
