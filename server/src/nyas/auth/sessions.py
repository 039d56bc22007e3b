"""Sessions and their tokens. A token names a session row, which every request reads."""

from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.auth.errors import AccessNotGrantedError
from nyas.auth.models import USER_DISPLAY_NAME, User, UserSession
from nyas.auth.schemas import SessionRead
from nyas.core.context import AppContext
from nyas.core.database import execute_statement, select_fields
from nyas.core.errors import NotFoundError, UnauthenticatedError
from nyas.core.live_events import publish_account_change
from nyas.core.pagination import Page, PageQuery, fetch_page
from nyas.core.permissions import Actor, Role

SESSION_LIFETIME = timedelta(days=30)
JWT_ALGORITHM = "HS256"

SELECT_SESSION_USER = (
    select(User.id, User.role, USER_DISPLAY_NAME.label("display_name"))
    .join(UserSession)
    .where(
        UserSession.id == bindparam("session_id"),
        UserSession.expires_at > bindparam("now"),
        User.active,
    )
)


def create_session(
    session: AsyncSession,
    *,
    user: User,
    device_name: str | None,
    secret_key: SecretStr,
    now: datetime,
) -> str:
    """Start a session for `user` and return its token."""
    user_session = UserSession(
        id=uuid4(),
        created_at=now,
        user_id=user.id,
        device_name=device_name,
        last_seen_at=now,
        expires_at=now + SESSION_LIFETIME,
    )
    session.add(user_session)
    user.last_seen_at = now
    return jwt.encode({"sid": str(user_session.id)}, _load_key(secret_key), JWT_ALGORITHM)


async def authenticate_token(
    session: AsyncSession, *, token: str, secret_key: SecretStr, now: datetime
) -> Actor:
    session_id = _decode_token(token, secret_key)
    result = await execute_statement(
        session, SELECT_SESSION_USER, {"session_id": session_id, "now": now}
    )
    user = result.one_or_none()
    if user is None:
        raise UnauthenticatedError("The session has expired or was revoked")
    if user.role == Role.DEVOTEE:
        raise AccessNotGrantedError("Access not granted: the account has no staff role")
    return Actor(
        user_id=user.id, session_id=session_id, role=user.role, display_name=user.display_name
    )


async def record_activity(session: AsyncSession, *, actor: Actor, now: datetime) -> None:
    await session.execute(update(User).where(User.id == actor.user_id).values(last_seen_at=now))
    await session.execute(
        update(UserSession).where(UserSession.id == actor.session_id).values(last_seen_at=now)
    )


async def list_sessions(
    session: AsyncSession, *, query: PageQuery, actor: Actor, now: datetime
) -> Page[SessionRead]:
    statement = select_fields(
        UserSession, SessionRead, is_current=UserSession.id == actor.session_id
    ).where(UserSession.user_id == actor.user_id, UserSession.expires_at > now)
    sort_key = [UserSession.created_at, UserSession.id]
    return await fetch_page(
        session, statement, SessionRead, query=query, sort_key=sort_key, descending=True
    )


async def revoke_session(session: AsyncSession, *, session_id: UUID, actor: Actor) -> None:
    revoked_id = await session.scalar(
        delete(UserSession)
        .where(UserSession.id == session_id, UserSession.user_id == actor.user_id)
        .returning(UserSession.id)
    )
    if revoked_id is None:
        raise NotFoundError(f"The account has no session with id {session_id}")
    await publish_account_change(session, actor.user_id)


async def revoke_user_sessions(
    session: AsyncSession, *, user_id: UUID, kept_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(UserSession).where(UserSession.user_id == user_id, UserSession.id != kept_session_id)
    )
    await publish_account_change(session, user_id)


async def delete_expired_sessions(context: AppContext) -> None:
    async with context.begin_transaction() as session:
        await session.execute(delete(UserSession).where(UserSession.expires_at < context.get_now()))


# A token has no claim that changes with time, so its decoding stays valid.
@lru_cache(maxsize=1024)
def _decode_token(token: str, secret_key: SecretStr) -> UUID:
    try:
        return UUID(jwt.decode(token, _load_key(secret_key), [JWT_ALGORITHM])["sid"])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The bearer token is not valid") from error


def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), JWT_ALGORITHM)
