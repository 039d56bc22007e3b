import json

import pytest

from dev.database import create_temporary_database
from dev.seed import seed_demo_trust
from dev.settings import build_dev_settings
from nyas.core.database import Base
from nyas.migrations.runner import upgrade_schema
from tests.support.operations import fetch_rows, read_tables

# The first complete ledger, and each release's revision. Add one with every release.
START_REVISIONS = ["0002", "0010"]
TRIGGER_MAINTAINED_TABLES = {"daily_totals", "campaign_totals", "donor_totals"}
SELECT_WRITABLE_COLUMNS = """
    SELECT table_name, string_agg(quote_ident(column_name), ', ') FROM information_schema.columns
    WHERE table_schema = 'public' AND is_generated = 'NEVER' GROUP BY table_name
"""


@pytest.fixture(scope="module")
async def demo_tables(tmp_path_factory):
    async with create_temporary_database() as database_url:
        await seed_demo_trust(build_dev_settings(database_url, tmp_path_factory.mktemp("media")))
        return await read_tables(database_url)


async def load_tables(database_url, tables):
    """Insert `tables` into the tables and columns that exist at the database's revision."""
    columns_by_table = dict(await fetch_rows(database_url, SELECT_WRITABLE_COLUMNS))
    for name in (table.name for table in Base.metadata.sorted_tables):
        if name not in TRIGGER_MAINTAINED_TABLES and (columns := columns_by_table.get(name)):
            await fetch_rows(
                database_url,
                f"INSERT INTO {name} ({columns}) "
                f"SELECT {columns} FROM jsonb_populate_recordset(NULL::{name}, $1)",
                json.dumps(tables[name]),
            )


def serialize_rows(rows, column_names):
    return {json.dumps([row[name] for name in column_names]) for row in rows}


@pytest.mark.parametrize("revision", START_REVISIONS)
async def test_upgrade_keeps_every_row(revision, demo_tables):
    async with create_temporary_database(revision) as database_url:
        await load_tables(database_url, demo_tables)
        old_tables = await read_tables(database_url)

        await upgrade_schema(database_url)

        new_tables = await read_tables(database_url)
    assert len(old_tables["donations"]) == len(demo_tables["donations"]) > 0
    for name, old_rows in old_tables.items():
        column_names = list(old_rows[0]) if old_rows else []
        kept_rows = serialize_rows(new_tables[name], column_names)
        assert serialize_rows(old_rows, column_names) <= kept_rows, name
