import pytest
from sqlalchemy import text

from nyas.users.schemas import UserQuery
from nyas.users.service import list_users


async def get_plan_mode(session):
    return await session.scalar(text("SHOW plan_cache_mode"))


@pytest.mark.parametrize(
    ("query", "expected_mode"),
    [(UserQuery(limit=10), "auto"), (UserQuery(search="rao"), "force_custom_plan")],
)
async def test_only_a_filtered_list_is_planned_for_its_values(context, query, expected_mode):
    async with context.begin_transaction() as session:
        await list_users(session, query)

        assert await get_plan_mode(session) == expected_mode


async def test_plan_mode_does_not_outlast_its_transaction(context):
    async with context.begin_transaction() as session:
        await list_users(session, UserQuery(search="rao"))

    for _ in range(context.engine.pool.size()):
        async with context.begin_transaction() as session:
            assert await get_plan_mode(session) == "auto"
