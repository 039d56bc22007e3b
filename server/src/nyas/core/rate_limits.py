"""Fixed-window counters in PostgreSQL, shared by all server processes."""

import ipaddress
import math
from datetime import datetime, timedelta

from fastapi import Request
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.context import AppContext
from nyas.core.database import Base
from nyas.core.errors import RateLimitedError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


def get_client_address(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 network, since one subscriber holds a /64."""
    host = request.client.host if request.client else "unknown"
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    network = ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


async def enforce_rate_limit(
    context: AppContext, *, key: str, limit: int, window: timedelta
) -> None:
    """Count one request under `key`, and raise `RateLimitedError` past `limit` in `window`.

    The count commits on its own connection. Call this before the request's first query, so that
    a request never holds one connection while it waits for another.
    """
    now = context.get_now()
    counter = RateLimitCounter
    is_expired = counter.expires_at <= now
    statement = (
        insert(counter)
        .values(key=key, request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[counter.key],
            set_={
                "request_count": case((is_expired, 1), else_=counter.request_count + 1),
                "expires_at": case((is_expired, now + window), else_=counter.expires_at),
            },
        )
        .returning(counter.request_count, counter.expires_at)
    )
    async with context.begin_transaction() as session:
        request_count, expires_at = (await session.execute(statement)).one()
    if request_count > limit:
        raise RateLimitedError(
            f"More than {limit} requests in {window.total_seconds():.0f} seconds",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


async def delete_expired_counters(context: AppContext) -> None:
    async with context.begin_transaction() as session:
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= context.get_now())
        )
