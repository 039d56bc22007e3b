"""Fans PostgreSQL notifications out to the sockets of this process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

import asyncpg
import structlog

from nyas.core.database import open_connection
from nyas.core.errors import DatabaseUnavailableError
from nyas.core.live_events import LIVE_CHANNEL, LiveEvent

MAX_QUEUED_EVENTS = 2000
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_SECONDS = 15

logger = structlog.get_logger()

# None tells a subscriber that it missed events. Its client must reconnect and refetch.
EventQueue = asyncio.Queue[LiveEvent | None]


class LiveHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._queues: set[EventQueue] = set()
        self.listening = asyncio.Event()

    @contextmanager
    def subscribe(self) -> Iterator[EventQueue]:
        queue = EventQueue()
        self._queues.add(queue)
        try:
            yield queue
        finally:
            self._queues.discard(queue)

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except (
                DatabaseUnavailableError,
                OSError,
                asyncpg.PostgresError,
                asyncpg.InterfaceError,
                asyncpg.InternalClientError,
            ) as error:
                logger.warning("live_listener_disconnected", error=type(error).__name__)
            self.listening.clear()
            for queue in list(self._queues):
                self._drop_subscriber(queue)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await open_connection(self._database_url)
        terminated = asyncio.Event()
        try:
            connection.add_termination_listener(lambda _: terminated.set())
            await connection.add_listener(LIVE_CHANNEL, self._dispatch_notification)
            self.listening.set()
            while not terminated.is_set():
                try:
                    await asyncio.wait_for(terminated.wait(), HEALTH_CHECK_SECONDS)
                except TimeoutError:
                    # A connection that a firewall dropped silently fails only when it is used.
                    await connection.execute("SELECT 1", timeout=HEALTH_CHECK_SECONDS)
        finally:
            connection.terminate()

    def _dispatch_notification(
        self, _connection: object, _pid: int, _channel: str, payload: str
    ) -> None:
        event = LiveEvent.model_validate_json(payload)
        for queue in list(self._queues):
            if queue.qsize() < MAX_QUEUED_EVENTS:
                queue.put_nowait(event)
            else:
                self._drop_subscriber(queue)

    def _drop_subscriber(self, queue: EventQueue) -> None:
        self._queues.discard(queue)
        queue.put_nowait(None)
