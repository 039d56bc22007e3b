from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.database import execute_statement
from nyas.core.permissions import Permission

LIVE_CHANNEL = "nyas_live"
NOTIFY = select(func.pg_notify(LIVE_CHANNEL, bindparam("payload", type_=Text)))


class LiveEvent(BaseModel):
    type: str
    id: UUID
    # None addresses the user whose id is `id`, and no one else.
    permission: Permission | None


async def publish_event(
    session: AsyncSession, event_type: str, record_id: UUID, permission: Permission | None
) -> None:
    """Send `event_type`, such as "rsvp.created", to `/live` sockets when `session` commits."""
    event = LiveEvent(type=event_type, id=record_id, permission=permission)
    await execute_statement(session, NOTIFY, {"payload": event.model_dump_json()})


async def publish_account_change(session: AsyncSession, user_id: UUID) -> None:
    """Make the user's open sockets read their session, role and active flag again."""
    await publish_event(session, "account.updated", user_id, None)
