from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import BroadcastsActor
from nyas.broadcasts import topics
from nyas.broadcasts.schemas import TopicCreate, TopicRead, TopicUpdate
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page, PageQuery

router = APIRouter(prefix="/topics")


@router.get("")
async def list_topics(
    query: Annotated[PageQuery, Query()], _: BroadcastsActor, session: Transaction
) -> Page[TopicRead]:
    return await topics.list_topics(session, query)


@router.post("", **describe_create(TopicRead))
async def create_topic(
    body: TopicCreate, response: Response, actor: BroadcastsActor, session: Transaction, now: Now
) -> TopicRead:
    if await claim_create(session, body, response):
        await topics.create_topic(session, body=body, actor=actor, now=now)
    return await topics.get_topic(session, body.id)


@router.patch("/{id}")
async def update_topic(
    id: UUID, body: TopicUpdate, actor: BroadcastsActor, session: Transaction, now: Now
) -> TopicRead:
    await topics.update_topic(session, topic_id=id, body=body, actor=actor, now=now)
    return await topics.get_topic(session, id)


@router.delete("/{id}", status_code=204)
async def delete_topic(id: UUID, actor: BroadcastsActor, session: Transaction, now: Now) -> None:
    await topics.delete_topic(session, topic_id=id, actor=actor, now=now)
