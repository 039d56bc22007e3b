"""The groups to which devotees subscribe."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.broadcasts.errors import TopicInUseError, TopicTakenError
from nyas.broadcasts.history import record_change
from nyas.broadcasts.models import PENDING_STATES, Broadcast, Topic
from nyas.broadcasts.schemas import TopicCreate, TopicRead, TopicUpdate
from nyas.core.database import acquire_lock, apply_changes, fetch_one, get_record, select_fields
from nyas.core.errors import InvalidInputError
from nyas.core.pagination import Page, PageQuery, fetch_page
from nyas.core.permissions import Actor

NAME_LOCK = "topic-names"

SELECT_TOPICS = select_fields(
    Topic,
    TopicRead,
    pending_broadcast_count=select(func.count())
    .where(Broadcast.topic == Topic.key, Broadcast.state.in_(PENDING_STATES))
    .scalar_subquery(),
)


async def list_topics(session: AsyncSession, query: PageQuery) -> Page[TopicRead]:
    sort_key = [Topic.label, Topic.id]
    return await fetch_page(
        session, SELECT_TOPICS, TopicRead, query=query, sort_key=sort_key, descending=False
    )


async def get_topic(session: AsyncSession, topic_id: UUID) -> TopicRead:
    return await fetch_one(session, SELECT_TOPICS.where(Topic.id == topic_id), TopicRead)


async def lock_topic(session: AsyncSession, key: str) -> None:
    """Keep the topic from being deleted until the transaction ends, or refuse an unknown `key`."""
    statement = select(Topic.id).where(Topic.key == key).with_for_update(read=True)
    if await session.scalar(statement) is None:
        raise InvalidInputError(f"No topic has key {key!r}", fields={"topic": "not_found"})


async def create_topic(
    session: AsyncSession, *, body: TopicCreate, actor: Actor, now: datetime
) -> None:
    topic = Topic(created_at=now, **body.model_dump())
    await _check_topic_is_unique(session, topic_id=body.id, key=body.key, label=body.label)
    session.add(topic)
    new_values = body.model_dump(exclude={"id"})
    await record_change(session, topic, "created", actor=actor, now=now, new_values=new_values)


async def update_topic(
    session: AsyncSession, *, topic_id: UUID, body: TopicUpdate, actor: Actor, now: datetime
) -> None:
    topic = await get_record(session, Topic, topic_id, for_update=True)
    changes = body.get_changes()
    old_values = apply_changes(topic, changes)
    if not old_values:
        return
    await _check_topic_is_unique(session, topic_id=topic_id, key=topic.key, label=topic.label)
    await record_change(
        session, topic, "updated", actor=actor, now=now, old_values=old_values, new_values=changes
    )


async def delete_topic(
    session: AsyncSession, *, topic_id: UUID, actor: Actor, now: datetime
) -> None:
    topic = await get_record(session, Topic, topic_id, for_update=True)
    broadcast_count = (await get_topic(session, topic_id)).pending_broadcast_count
    if broadcast_count:
        raise TopicInUseError(
            f"{broadcast_count} pending broadcasts have topic {topic.key!r}", count=broadcast_count
        )
    await session.delete(topic)
    old_values = {"key": topic.key, "label": topic.label}
    await record_change(session, topic, "deleted", actor=actor, now=now, old_values=old_values)


async def _check_topic_is_unique(
    session: AsyncSession, *, topic_id: UUID, key: str, label: str
) -> None:
    await acquire_lock(session, NAME_LOCK)
    is_same = or_(
        func.lower(Topic.key) == key.lower(), func.lower(Topic.label) == func.lower(label)
    )
    if await session.scalar(select(exists().where(is_same, Topic.id != topic_id))):
        raise TopicTakenError(f"Another topic has key {key!r} or label {label!r}")
