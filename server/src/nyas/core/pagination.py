"""Keyset paging. A cursor holds the sort key of the previous page's last row."""

import base64
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache, lru_cache
from types import GenericAlias
from typing import Any, Generic

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Integer, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from nyas.core.database import AnySelect, SchemaT, execute_statement
from nyas.core.errors import InvalidInputError
from nyas.core.query_plans import disable_plan_reuse
from nyas.core.schemas import ApiModel

SortKey = Sequence[QueryableAttribute[Any]]


class PageQuery(ApiModel):
    limit: int = Field(default=50, ge=1, le=5000)
    cursor: str | None = Field(default=None, max_length=2000)

    def has_filter(self) -> bool:
        return bool(self.model_dump(exclude={"limit", "cursor"}, exclude_defaults=True))


class Page(ApiModel, Generic[SchemaT]):
    items: list[SchemaT]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage:
    """A page before validation. Each item maps the statement's column names to their values."""

    items: list[dict[str, object]]
    next_cursor: str | None


async def fetch_page(
    session: AsyncSession,
    statement: AnySelect,
    schema: type[SchemaT],
    *,
    query: PageQuery,
    sort_key: SortKey,
    descending: bool,
    parameters: Mapping[str, object] | None = None,
) -> Page[SchemaT]:
    """Like `fetch_row_page`, but planned for the filters of `query`, and validated as `schema`."""
    if query.has_filter():
        await disable_plan_reuse(session)
    page = await fetch_row_page(
        session,
        statement,
        query=query,
        sort_key=sort_key,
        descending=descending,
        parameters=parameters,
    )
    adapter = _get_adapter(GenericAlias(list, schema))
    items = adapter.validate_python(page.items, by_alias=False, by_name=True)
    return Page(items=items, next_cursor=page.next_cursor)


async def fetch_row_page(
    session: AsyncSession,
    statement: AnySelect,
    *,
    query: PageQuery,
    sort_key: SortKey,
    descending: bool,
    parameters: Mapping[str, object] | None = None,
) -> RowPage:
    """Run `statement` for one page. The columns of `sort_key` are not null and jointly unique."""
    statement = _select_page(statement, tuple(sort_key), descending, query.cursor is not None)
    parameters = {**(parameters or {}), "page_limit": query.limit + 1}
    if query.cursor is not None:
        parameters |= _decode_cursor(query.cursor, sort_key)
    result = await execute_statement(session, statement, parameters)
    column_names = list(map(str, result.keys()))[: -len(sort_key)]
    rows = result.all()

    page_rows = rows[: query.limit]
    has_next_page = len(rows) > query.limit
    return RowPage(
        items=[dict(zip(column_names, row, strict=False)) for row in page_rows],
        next_cursor=_encode_cursor(page_rows[-1][len(column_names) :]) if has_next_page else None,
    )


@lru_cache(maxsize=256)
def _select_page(
    statement: AnySelect, sort_key: SortKey, descending: bool, has_cursor: bool
) -> AnySelect:
    """Cached by the identity of `statement`, so that a constant one is extended only once."""
    if has_cursor:
        key = tuple_(*sort_key)
        last_key = tuple_(
            *(
                bindparam(f"cursor_{index}", type_=column.type)
                for index, column in enumerate(sort_key)
            )
        )
        statement = statement.where(key < last_key if descending else key > last_key)
    return (
        statement.add_columns(*(column.label(None) for column in sort_key))
        .order_by(*(column.desc() if descending else column for column in sort_key))
        .limit(bindparam("page_limit", type_=Integer))
    )


@cache
def _get_adapter(value_type: Any) -> TypeAdapter[Any]:
    return TypeAdapter(value_type)


def _encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(tuple(values))).decode()


def _decode_cursor(cursor: str, sort_key: SortKey) -> dict[str, object]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return {
            f"cursor_{index}": _get_adapter(column.type.python_type).validate_python(value)
            for index, (column, value) in enumerate(zip(sort_key, values, strict=True))
        }
    except (ValueError, TypeError) as error:
        raise InvalidInputError(
            "cursor is not a nextCursor of this list", fields={"cursor": "invalid_cursor"}
        ) from error
