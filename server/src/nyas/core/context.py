"""What a process shares between requests, and the dependencies that expose it to routes."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from starlette.requests import HTTPConnection

from nyas.core.adapters import Adapters
from nyas.core.database import create_engine
from nyas.core.settings import Settings
from nyas.core.storage import FileStorage


class AppContext:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.storage = FileStorage(settings.media_directory)
        self.engine = create_engine(settings.database_url)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)

    def begin_transaction(self) -> AbstractAsyncContextManager[AsyncSession]:
        return self.session_factory.begin()

    def get_now(self) -> datetime:
        """Return the current time in the trust's zone, so that `.date()` is the trust's today."""
        return self.adapters.clock.now().astimezone(self.settings.time_zone)


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_now(connection: HTTPConnection) -> datetime:
    return (await get_context(connection)).get_now()


async def open_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Commit or roll back, which releases the connection.

    `begin_transaction` also begins and closes the session, in tasks that would delay the response.
    """
    session = (await get_context(connection)).session_factory()
    try:
        yield session
        await session.commit()
    except BaseException:
        await session.rollback()
        raise


Context = Annotated[AppContext, Depends(get_context)]
Now = Annotated[datetime, Depends(get_now)]
# The "function" scope commits before the response, so that a failed commit is not answered 200.
Transaction = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
