"""Creates and drops the databases that development, tests and benchmarks use."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import urlsplit
from uuid import uuid4

from sqlalchemy import text

from nyas.core.context import AppContext
from nyas.core.database import Base, open_connection
from nyas.core.errors import DatabaseUnavailableError
from nyas.migrations.runner import upgrade_schema

DEFAULT_DATABASE_URL = "postgresql://localhost/nyas_dev"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_database_url(database_name: str) -> str:
    """Return the address of `database_name` on the PostgreSQL server of `DATABASE_URL`."""
    url = urlsplit(get_dev_database_url())
    return f"{url.scheme}://{url.netloc}/{database_name}" + (f"?{url.query}" if url.query else "")


async def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = urlsplit(database_url).path.lstrip("/")
    connection = await open_connection(build_database_url("postgres"))
    try:
        if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", name):
            await connection.execute(f'CREATE DATABASE "{name}"')
    finally:
        await connection.close()


async def prepare_dev_database() -> str:
    """Create and migrate the dev database as needed, and return its address."""
    database_url = get_dev_database_url()
    try:
        await create_database(database_url)
    except DatabaseUnavailableError as error:
        raise SystemExit(
            f"PostgreSQL did not accept the connection ({error.__cause__}).\n"
            "Start it, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/nyas_dev."
        ) from error
    await upgrade_schema(database_url)
    return database_url


async def drop_database(database_url: str) -> None:
    name = urlsplit(database_url).path.lstrip("/")
    connection = await open_connection(build_database_url("postgres"))
    try:
        await connection.execute(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')
    finally:
        await connection.close()


@asynccontextmanager
async def create_temporary_database(revision: str | None = "head") -> AsyncIterator[str]:
    """Yield the address of a new database at `revision`, or with no schema for None."""
    database_url = build_database_url(f"nyas_test_{uuid4().hex}")
    await create_database(database_url)
    try:
        if revision is not None:
            await upgrade_schema(database_url, revision)
        yield database_url
    finally:
        await drop_database(database_url)


async def delete_all_rows(context: AppContext) -> None:
    # One statement checks its foreign keys at the end, and is far faster than TRUNCATE here.
    deletes = ", ".join(f"d_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables)
    async with context.begin_transaction() as session:
        await session.execute(text(f"WITH {deletes} SELECT 1"))


if __name__ == "__main__":
    asyncio.run(prepare_dev_database())
