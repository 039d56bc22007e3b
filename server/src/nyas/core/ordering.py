"""Lists that users arrange by hand.

A move names the row that it follows, not an index or the whole sequence, so it keeps its meaning
when someone else adds or deletes a row meanwhile. `order` values may be negative and have gaps.
"""

from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, UniqueConstraint, case, func, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped

from nyas.core.database import Record, acquire_lock
from nyas.core.errors import ConcurrentChangeError, NotFoundError
from nyas.core.schemas import RequestBody

ALL_ROWS = true()


class OrderedRecord(Record):
    __abstract__ = True

    order: Mapped[int]


class MoveBody(RequestBody):
    after_id: UUID | None = Field(description="The row to follow, or null to become the first.")


def build_order_constraint(*scope_column_names: str) -> UniqueConstraint:
    """Build the constraint that keeps `order` unique in each list and indexes it."""
    return UniqueConstraint(*scope_column_names, "order", deferrable=True, initially="DEFERRED")


async def allocate_first_order(
    session: AsyncSession, model: type[OrderedRecord], *, scope: ColumnElement[bool] = ALL_ROWS
) -> int:
    """Lock the list, and return the `order` that puts a new row before all others."""
    await _lock_list(session, model)
    statement = select(func.coalesce(func.min(model.order) - 1, 0)).where(scope)
    return (await session.execute(statement)).scalar_one()


async def allocate_last_order(
    session: AsyncSession, model: type[OrderedRecord], *, scope: ColumnElement[bool] = ALL_ROWS
) -> int:
    """Lock the list, and return the `order` that puts a new row after all others."""
    await _lock_list(session, model)
    statement = select(func.coalesce(func.max(model.order) + 1, 0)).where(scope)
    return (await session.execute(statement)).scalar_one()


async def move_record(
    session: AsyncSession,
    model: type[OrderedRecord],
    *,
    record_id: UUID,
    after_id: UUID | None,
    scope: ColumnElement[bool] = ALL_ROWS,
) -> None:
    """Put `record_id` directly after `after_id`, or first for None, among the rows in `scope`."""
    await _lock_list(session, model)
    select_order = select(model.order).where(scope)
    old_order = await session.scalar(select_order.where(model.id == record_id))
    if old_order is None:
        raise NotFoundError(f"No {model.__name__} has id {record_id}")
    if after_id is None:
        previous_order: int | None = await allocate_first_order(session, model, scope=scope)
    else:
        previous_order = await session.scalar(select_order.where(model.id == after_id))
    if previous_order is None:
        raise ConcurrentChangeError(f"afterId {after_id} is not in this list")

    if previous_order < old_order:
        new_order, shift = previous_order + 1, 1
    else:
        new_order, shift = previous_order, -1
    await session.execute(
        update(model)
        .where(scope, model.order.between(old_order, new_order, symmetric=True))
        .values(order=case((model.id == record_id, new_order), else_=model.order + shift))
        .execution_options(synchronize_session=False)
    )


async def _lock_list(session: AsyncSession, model: type[OrderedRecord]) -> None:
    await acquire_lock(session, f"order:{model.__name__}")
