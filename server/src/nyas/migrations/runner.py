from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.database import acquire_lock, begin_standalone_transaction
from nyas.core.errors import OperationError

MIGRATION_LOCK = "migrations"


def build_config(connection: Connection | None = None) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "nyas:migrations")
    return config


def list_revisions() -> list[str]:
    """Return the revisions that this version knows, oldest first."""
    scripts = ScriptDirectory.from_config(build_config()).walk_revisions()
    return [script.revision for script in scripts][::-1]


async def get_revision(session: AsyncSession) -> str | None:
    """Return the database's revision, or None if it was never migrated."""
    return await session.run_sync(
        lambda sync: MigrationContext.configure(sync.connection()).get_current_revision()
    )


async def stamp_revision(session: AsyncSession, revision: str) -> None:
    await session.run_sync(lambda sync: command.stamp(build_config(sync.connection()), revision))


async def apply_migrations(session: AsyncSession, revision: str = "head") -> None:
    # Several machines may run `nyas migrate` at once.
    await acquire_lock(session, MIGRATION_LOCK)
    check_revision_is_known(await get_revision(session))
    await session.run_sync(lambda sync: command.upgrade(build_config(sync.connection()), revision))


async def upgrade_schema(database_url: str, revision: str = "head") -> None:
    """Apply the missing migrations in one transaction."""
    async with begin_standalone_transaction(database_url) as session:
        await apply_migrations(session, revision)


async def check_schema_is_current(database_url: str) -> None:
    async with begin_standalone_transaction(database_url) as session:
        revision = await get_revision(session)
    check_revision_is_known(revision)
    if revision != (head := list_revisions()[-1]):
        raise OperationError(
            f"The database is at schema revision {revision or 'none'}, and this version needs "
            f"{head}. Run `nyas migrate`."
        )


def check_revision_is_known(revision: str | None) -> None:
    if revision is not None and revision not in list_revisions():
        raise OperationError(
            f"Schema revision {revision} is from a newer version of Nyas. Install that version."
        )
