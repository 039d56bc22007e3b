"""Drafts a migration from the difference between the models and the existing migrations."""

import asyncio

import click
from alembic import command

import nyas.routers  # noqa: F401  (registers every model)
from dev.database import create_temporary_database
from nyas.core.database import create_engine
from nyas.migrations.runner import build_config


async def write_migration(revision: str, message: str) -> None:
    async with create_temporary_database() as database_url:
        engine = create_engine(database_url)
        async with engine.begin() as connection:
            await connection.run_sync(
                lambda sync_connection: command.revision(
                    build_config(sync_connection), message, autogenerate=True, rev_id=revision
                )
            )
        await engine.dispose()


@click.command()
@click.argument("revision")
@click.argument("message")
def main(revision: str, message: str) -> None:
    asyncio.run(write_migration(revision, message))


if __name__ == "__main__":
    main()
