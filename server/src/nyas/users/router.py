from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import UsersActor
from nyas.auth.schemas import UserRead
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page
from nyas.users import service
from nyas.users.schemas import UserCounts, UserCreate, UserFilter, UserQuery, UserUpdate

router = APIRouter(prefix="/users", tags=["users"])


@router.get("")
async def list_users(
    query: Annotated[UserQuery, Query()], _: UsersActor, session: Transaction
) -> Page[UserRead]:
    return await service.list_users(session, query)


@router.get("/counts")
async def count_users(
    query: Annotated[UserFilter, Query()], _: UsersActor, session: Transaction
) -> UserCounts:
    return await service.count_users(session, query)


@router.post("", **describe_create(UserRead))
async def create_user(
    body: UserCreate, response: Response, actor: UsersActor, session: Transaction, now: Now
) -> UserRead:
    if await claim_create(session, body, response):
        await service.create_user(session, body=body, actor=actor, now=now)
    return await service.get_user(session, body.id)


@router.get("/{id}")
async def get_user(id: UUID, _: UsersActor, session: Transaction) -> UserRead:
    return await service.get_user(session, id)


@router.patch("/{id}")
async def update_user(
    id: UUID, body: UserUpdate, actor: UsersActor, session: Transaction, now: Now
) -> UserRead:
    await service.update_user(session, user_id=id, body=body, actor=actor, now=now)
    return await service.get_user(session, id)
