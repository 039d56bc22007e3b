from sqlalchemy import ColumnElement, Index, SQLColumnExpression, or_


def match_text(search: str, *columns: SQLColumnExpression[str | None]) -> ColumnElement[bool]:
    """Match `search` anywhere in one of `columns`, ignoring case, with `%` and `_` as text."""
    return or_(*(column.ilike(build_pattern(search)) for column in columns))


def build_pattern(search: str) -> str:
    escaped = search.replace("\\", "\\\\").replace("%", r"\%").replace("_", r"\_")
    return f"%{escaped}%"


def build_search_index(table_name: str, *column_names: str) -> Index:
    """Build the trigram index that serves `match_text` on these columns."""
    return Index(
        f"ix_{table_name}_search",
        *column_names,
        postgresql_using="gin",
        postgresql_ops=dict.fromkeys(column_names, "gin_trgm_ops"),
    )
