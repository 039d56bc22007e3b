import asyncio
import socket
from contextlib import AsyncExitStack
from datetime import datetime

import httpx
import pytest
import uvicorn

from dev.accounts import sign_in_staff
from dev.adapters import FakeAdapters
from dev.database import create_temporary_database, delete_all_rows
from dev.settings import build_dev_settings
from nyas.app import create_app
from nyas.core.permissions import Role

START_TIME = datetime.fromisoformat("2027-01-10T09:30:00+05:30")


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return build_dev_settings(database_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def adapters():
    return FakeAdapters()


@pytest.fixture(scope="session")
async def shared_app(settings, adapters):
    app = create_app(settings, adapters)
    yield app
    await app.state.context.engine.dispose()


@pytest.fixture
async def app(shared_app, adapters):
    """The app on an empty database, with its clock stopped at `START_TIME`."""
    adapters.reset()
    adapters.clock.set_time(START_TIME)
    await delete_all_rows(shared_app.state.context)
    return shared_app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def clock(app, adapters):
    return adapters.clock


@pytest.fixture
def mailer(app, adapters):
    return adapters.mailer


@pytest.fixture
def push_sender(app, adapters):
    return adapters.push_sender


@pytest.fixture
async def create_client(app, context):
    """Build a client: signed in with `role`, or anonymous. Each request has its own connection."""
    async with AsyncExitStack() as stack:

        async def create(role=None, *, email=None, address="127.0.0.1"):
            transport = httpx.ASGITransport(app, client=(address, 50000))
            client = httpx.AsyncClient(transport=transport, base_url="http://test")
            if role is not None:
                token = (await sign_in_staff(context, role, email)).token
                client.headers["Authorization"] = f"Bearer {token}"
            return await stack.enter_async_context(client)

        yield create


@pytest.fixture
async def anonymous(create_client):
    return await create_client()


@pytest.fixture
async def admin(create_client):
    return await create_client(Role.SUPER_ADMIN)


@pytest.fixture
async def editor(create_client):
    return await create_client(Role.CONTENT_EDITOR)


@pytest.fixture
async def moderator(create_client):
    return await create_client(Role.MODERATOR)


@pytest.fixture
async def live_url(app):
    """The address of `/live` on a loopback server that runs `app` without its scheduler."""
    listener_task = asyncio.create_task(app.state.live_hub.listen_forever())
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_level="warning"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server_task = asyncio.create_task(server.serve([listener]))
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}/live"
        server.should_exit = True
        await server_task
    listener_task.cancel()
    app.state.live_hub.listening.clear()
