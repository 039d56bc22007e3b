from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.auth.models import User
from nyas.auth.schemas import UserRead
from nyas.auth.service import STAFF_LOCK, add_user, change_user, find_user
from nyas.auth.sessions import revoke_user_sessions
from nyas.core.counts import count_by_value
from nyas.core.database import acquire_lock, fetch_one, get_record, select_fields
from nyas.core.pagination import Page, fetch_page
from nyas.core.permissions import STAFF_ROLES, Actor, Role
from nyas.core.search import match_text
from nyas.users.errors import LastSuperAdminError, UserEmailTakenError
from nyas.users.schemas import UserCounts, UserCreate, UserFilter, UserQuery, UserUpdate

SELECT_USERS = select_fields(User, UserRead)


async def list_users(session: AsyncSession, query: UserQuery) -> Page[UserRead]:
    return await fetch_page(
        session,
        SELECT_USERS.where(*_build_conditions(query)),
        UserRead,
        query=query,
        sort_key=[User.sort_name, User.id],
        descending=query.descending,
    )


async def count_users(session: AsyncSession, user_filter: UserFilter) -> UserCounts:
    return UserCounts(**await count_by_value(session, User.role, *_build_conditions(user_filter)))


async def get_user(session: AsyncSession, user_id: UUID) -> UserRead:
    return await fetch_one(session, SELECT_USERS.where(User.id == user_id), UserRead)


async def create_user(
    session: AsyncSession, *, body: UserCreate, actor: Actor, now: datetime
) -> None:
    await acquire_lock(session, STAFF_LOCK)
    if existing_user := await find_user(session, body.email):
        raise UserEmailTakenError(
            f"User {existing_user.id} already has this email", user_id=str(existing_user.id)
        )
    user = User(created_at=now, **body.model_dump())
    await add_user(session, user=user, actor_id=actor.user_id, now=now)


async def update_user(
    session: AsyncSession, *, user_id: UUID, body: UserUpdate, actor: Actor, now: datetime
) -> None:
    await acquire_lock(session, STAFF_LOCK)
    user = await get_record(session, User, user_id, for_update=True)
    changes = body.get_changes()
    await change_user(session, user=user, changes=changes, actor_id=actor.user_id, now=now)
    if not await session.scalar(select(exists().where(User.role == Role.SUPER_ADMIN, User.active))):
        # Raising rolls back the change, its audit entry and its events.
        raise LastSuperAdminError(f"User {user_id} is the last active Super Admin")
    if not user.active:
        await revoke_user_sessions(session, user_id=user_id)


def _build_conditions(user_filter: UserFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if user_filter.search:
        conditions.append(match_text(user_filter.search, User.name, User.email, User.phone))
    if user_filter.role:
        conditions.append(User.role == user_filter.role)
    if user_filter.active is not None:
        conditions.append(User.active == user_filter.active)
    if user_filter.staff_only:
        conditions.append(User.role.in_(STAFF_ROLES))
    return conditions
