import asyncio
import json
from contextlib import asynccontextmanager

import httpx
from click.testing import CliRunner

from dev.accounts import sign_in_staff
from dev.adapters import FakeAdapters
from dev.server_process import build_environment
from nyas.app import create_app
from nyas.cli import cli
from nyas.core.database import open_connection
from nyas.core.permissions import Role
from nyas.core.settings import Settings

WAIT_TIMEOUT_SECONDS = 60
POLL_SECONDS = 0.02


async def run_nyas(settings, *arguments, **variables):
    """Run a `nyas` command on the database and media of `settings`. None unsets a variable."""
    unset_variables = dict.fromkeys(name.upper() for name in Settings.model_fields)
    environment = unset_variables | build_environment(settings) | variables
    return await asyncio.to_thread(
        CliRunner().invoke, cli, [*map(str, arguments)], env=environment, catch_exceptions=False
    )


@asynccontextmanager
async def open_admin_client(settings):
    """Yield a Super Admin's client of a second app, which runs on `settings`."""
    app = create_app(settings, FakeAdapters())
    token = (await sign_in_staff(app.state.context, Role.SUPER_ADMIN)).token
    headers = {"Authorization": f"Bearer {token}"}
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(
        transport=transport, base_url="http://t", headers=headers
    ) as client:
        yield client
    await app.state.context.engine.dispose()


async def fetch_rows(database_url, query, *arguments):
    connection = await open_connection(database_url)
    try:
        return await connection.fetch(query, *arguments)
    finally:
        await connection.close()


async def read_tables(database_url):
    """Return the rows of every table as JSON objects, by table name."""
    tables = await fetch_rows(
        database_url,
        "SELECT tablename FROM pg_tables "
        "WHERE schemaname = 'public' AND tablename <> 'alembic_version'",
    )
    if not tables:
        return {}
    query = " UNION ALL ".join(
        f"SELECT '{name}', coalesce(jsonb_agg(t ORDER BY t::text), '[]') FROM {name} AS t"
        for (name,) in tables
    )
    return {name: json.loads(rows) for name, rows in await fetch_rows(database_url, query)}


async def wait_until(is_met):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await is_met():
            await asyncio.sleep(POLL_SECONDS)
