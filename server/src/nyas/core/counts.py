from enum import StrEnum
from typing import TypeVar

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from nyas.core.query_plans import disable_plan_reuse

EnumT = TypeVar("EnumT", bound=StrEnum)


async def count_by_value(
    session: AsyncSession, column: QueryableAttribute[EnumT], *conditions: ColumnElement[bool]
) -> dict[str, int]:
    """Count the matching rows for each value of the enum `column`, with 0 for an unused value."""
    if conditions:
        await disable_plan_reuse(session)
    rows = await session.execute(select(column, func.count()).where(*conditions).group_by(column))
    zero_counts = dict.fromkeys(column.type.python_type, 0)
    return zero_counts | dict(rows.all())
