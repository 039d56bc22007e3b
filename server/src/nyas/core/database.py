import enum
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar, TypeVar
from uuid import UUID, uuid4

import asyncpg
from pydantic import BaseModel
from sqlalchemy import (
    BigInteger,
    CursorResult,
    DateTime,
    Enum,
    Executable,
    MetaData,
    Select,
    SQLColumnExpression,
    Text,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, mapped_column

from nyas.core.errors import DatabaseUnavailableError, NotFoundError

CONNECT_TIMEOUT_SECONDS = 5
CONNECTION_SETTINGS = {
    "jit": "off",
    # Every search reads a trigram index's whole pending list, which by default grows to 4 MB.
    "gin_pending_list_limit": "64kB",
    # Releases the locks of a machine that vanished mid-transaction after a minute, not two hours.
    "tcp_keepalives_idle": "30",
    "tcp_keepalives_interval": "10",
    "tcp_keepalives_count": "3",
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        int: BigInteger,
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(sort_order=-1)


ModelT = TypeVar("ModelT", bound=Base)
SchemaT = TypeVar("SchemaT", bound=BaseModel)
AnySelect = Select[*tuple[Any, ...]]


async def open_connection(database_url: str) -> asyncpg.Connection:
    try:
        return await asyncpg.connect(
            database_url, timeout=CONNECT_TIMEOUT_SECONDS, server_settings=CONNECTION_SETTINGS
        )
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        message = f"Cannot connect to DATABASE_URL: {type(error).__name__}"
        raise DatabaseUnavailableError(message) from error


def create_engine(database_url: str) -> AsyncEngine:
    # asyncpg parses the URL itself, so that libpq parameters such as sslmode work.
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: open_connection(database_url),
        pool_size=10,
        max_overflow=0,
        pool_timeout=10,
        # The most recently used connection has its statements prepared and its caches filled.
        pool_use_lifo=True,
        hide_parameters=True,
    )


@asynccontextmanager
async def begin_standalone_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Run one transaction for a command that has no `AppContext`."""
    engine = create_engine(database_url)
    try:
        async with AsyncSession(engine) as session, session.begin():
            yield session
    finally:
        await engine.dispose()


async def execute_statement(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object] | None = None
) -> CursorResult[*tuple[Any, ...]]:
    """Like `session.execute` for a statement of plain columns, without the cost of ORM loading."""

    def flush_and_execute(sync_session: Session) -> CursorResult[*tuple[Any, ...]]:
        sync_session.flush()
        return sync_session.connection().execute(statement, parameters)

    # One switch into SQLAlchemy's synchronous core; `await session.connection()` would add another.
    return await session.run_sync(flush_and_execute)


async def acquire_lock(session: AsyncSession, name: str) -> None:
    """Hold the advisory lock `name` until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


async def get_record(
    session: AsyncSession, model: type[ModelT], record_id: UUID, *, for_update: bool = False
) -> ModelT:
    """Load a row or raise `NotFoundError`. `for_update` locks it until the transaction ends."""
    record = await session.get(
        model,
        record_id,
        # FOR NO KEY UPDATE does not block inserts of rows that refer to this one.
        with_for_update={"key_share": True} if for_update else None,
        populate_existing=for_update,
    )
    if record is None:
        raise NotFoundError(f"No {model.__name__} has id {record_id}")
    return record


def apply_changes(record: object, changes: Mapping[str, object]) -> dict[str, object]:
    """Assign `changes` to `record`, and return the old values of the fields that differed."""
    old_values = {
        name: getattr(record, name)
        for name, value in changes.items()
        if getattr(record, name) != value
    }
    for name in old_values:
        setattr(record, name, changes[name])
    return old_values


def select_fields(
    model: type[Base], schema: type[BaseModel], /, **expressions: SQLColumnExpression[Any]
) -> AnySelect:
    """Select one column for each field of `schema`: from `expressions`, else from `model`."""
    columns: list[SQLColumnExpression[Any]] = [
        expressions[name].label(name) if name in expressions else getattr(model, name)
        for name in schema.model_fields
    ]
    return select(*columns).select_from(model)


async def fetch_one(
    session: AsyncSession, statement: AnySelect, schema: type[SchemaT], **parameters: object
) -> SchemaT:
    row = (await execute_statement(session, statement, parameters)).mappings().one_or_none()
    if row is None:
        raise NotFoundError(f"No {schema.__name__.removesuffix('Read')} matches the request")
    return schema.model_validate(dict(row))
