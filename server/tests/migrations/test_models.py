from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from nyas.core.database import Base


async def test_migrations_produce_the_schema_of_the_models(context):
    async with context.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync: compare_metadata(MigrationContext.configure(sync), Base.metadata)
        )

    assert differences == []
