from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from nyas.core.database import create_engine


def build_config(connection: Connection | None = None) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "nyas:migrations")
    return config


async def upgrade_schema(database_url: str, revision: str = "head") -> None:
    """Apply the missing migrations in one transaction."""
    engine = create_engine(database_url)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(
                lambda sync_connection: command.upgrade(build_config(sync_connection), revision)
            )
    finally:
        await engine.dispose()
