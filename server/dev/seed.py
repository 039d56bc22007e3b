"""Loads the demo trust into the dev database."""

import asyncio
import random
from datetime import timedelta

import httpx
from sqlalchemy import exists, select

from dev.accounts import STAFF_BY_ROLE, sign_in_staff
from dev.adapters import FakeAdapters
from dev.database import prepare_dev_database
from dev.demo import broadcasts, donations, events, gallery, people, posts, showcase, treasury
from dev.demo.context import Demo
from dev.settings import build_dev_settings
from nyas.app import create_app
from nyas.auth.models import User
from nyas.core.context import AppContext
from nyas.core.logging import configure_logging
from nyas.core.permissions import Role
from nyas.core.settings import Settings

DEMO_MODULES = (donations, treasury, people, events, posts, broadcasts, gallery, showcase)


async def seed_demo_trust(settings: Settings) -> bool:
    """Load the demo data and return True, or return False if it is there already."""
    adapters = FakeAdapters()
    app = create_app(settings, adapters)
    context: AppContext = app.state.context
    try:
        moderator_email, _ = STAFF_BY_ROLE[Role.MODERATOR]
        async with context.begin_transaction() as session:
            if await session.scalar(select(exists().where(User.email == moderator_email))):
                return False
        tokens = {role: (await sign_in_staff(context, role)).token for role in STAFF_BY_ROLE}
        async with httpx.AsyncClient(
            transport=httpx.ASGITransport(app),
            base_url="http://seed",
            headers={"Authorization": f"Bearer {tokens[Role.SUPER_ADMIN]}"},
        ) as client:
            now = context.get_now()
            for module in DEMO_MODULES:
                demo = Demo(client, context, adapters, now, random.Random(module.__name__))
                demo.set_age(timedelta(0))
                await module.create_demo_data(demo)
        return True
    finally:
        await context.engine.dispose()


async def main() -> None:
    configure_logging("warning")
    is_new = await seed_demo_trust(build_dev_settings(await prepare_dev_database()))
    print("Loaded the demo trust." if is_new else "The demo trust is already loaded.")
    print("Test logins (the code prints in the terminal of `npm run dev`):")
    for role, (email, _) in STAFF_BY_ROLE.items():
        print(f"  {email:24} {role}")


if __name__ == "__main__":
    asyncio.run(main())
