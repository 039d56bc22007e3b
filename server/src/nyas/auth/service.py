"""Accounts: who may sign in, and what they may change about themselves."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.auth.errors import AccessNotGrantedError
from nyas.auth.models import User
from nyas.auth.schemas import AccountRead, SignInRead, UserRead
from nyas.auth.sessions import create_session
from nyas.core.audit import add_audit_entry, apply_audited_changes
from nyas.core.context import AppContext
from nyas.core.database import acquire_lock
from nyas.core.live_events import publish_account_change, publish_event
from nyas.core.permissions import PERMISSIONS_BY_ROLE, STAFF_ROLES, Permission, Role
from nyas.core.settings import Settings

# Held by every change that depends on which users and staff exist.
STAFF_LOCK = "staff"


async def sign_in(context: AppContext, *, email: str, device_name: str | None) -> SignInRead:
    """Start a session for a verified `email`. An unknown one commits as a devotee, then raises."""
    now, settings = context.get_now(), context.settings
    async with context.begin_transaction() as session:
        await acquire_lock(session, STAFF_LOCK)
        user = await find_user(session, email)
        if user is None:
            user_id = uuid4()
            user = User(id=user_id, created_at=now, email=email, name="", role=Role.DEVOTEE)
            await add_user(session, user=user, actor_id=user_id, now=now)
        if user.active and await _is_first_admin(session, email, settings):
            changes = {"role": Role.SUPER_ADMIN}
            await change_user(session, user=user, changes=changes, actor_id=user.id, now=now)
        if user.active and user.role != Role.DEVOTEE:
            token = create_session(
                session, user=user, device_name=device_name, secret_key=settings.secret_key, now=now
            )
            return SignInRead(token=token, user=describe_account(user, settings))
    raise AccessNotGrantedError("Access not granted: the account is inactive or has no staff role")


async def grant_admin(session: AsyncSession, *, email: str, now: datetime) -> None:
    await acquire_lock(session, STAFF_LOCK)
    user = await find_user(session, email)
    if user is None:
        user = User(created_at=now, email=email, name="", role=Role.SUPER_ADMIN)
        await add_user(session, user=user, actor_id=None, now=now)
    else:
        changes = {"role": Role.SUPER_ADMIN, "active": True}
        await change_user(session, user=user, changes=changes, actor_id=None, now=now)


async def find_user(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))


async def add_user(
    session: AsyncSession, *, user: User, actor_id: UUID | None, now: datetime
) -> None:
    session.add(user)
    await session.flush()
    add_audit_entry(
        session,
        actor_id=actor_id,
        now=now,
        entity="user",
        entity_id=user.id,
        entity_label=user.name or user.email,
        action="created",
        new_values={"email": user.email, "name": user.name, "role": user.role},
    )
    await publish_event(session, "user.created", user.id, Permission.USERS)


async def change_user(
    session: AsyncSession,
    *,
    user: User,
    changes: Mapping[str, object],
    actor_id: UUID | None,
    now: datetime,
) -> None:
    if apply_audited_changes(session, user, changes, actor_id=actor_id, now=now):
        await publish_event(session, "user.updated", user.id, Permission.USERS)
        await publish_account_change(session, user.id)


def describe_account(user: User, settings: Settings) -> AccountRead:
    return AccountRead(
        **UserRead.model_validate(user).model_dump(),
        permissions=list(PERMISSIONS_BY_ROLE[user.role]),
        time_zone=settings.time_zone.key,
    )


async def _is_first_admin(session: AsyncSession, email: str, settings: Settings) -> bool:
    bootstrap_email = settings.bootstrap_admin_email
    if bootstrap_email is not None and bootstrap_email.lower() != email:
        return False
    return not await session.scalar(select(exists().where(User.role.in_(STAFF_ROLES))))
