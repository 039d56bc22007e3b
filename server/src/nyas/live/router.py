import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from nyas.auth.errors import AccessNotGrantedError
from nyas.auth.sessions import authenticate_token
from nyas.core.context import AppContext, Context
from nyas.core.errors import DatabaseUnavailableError, UnauthenticatedError
from nyas.core.permissions import Actor
from nyas.live.hub import EventQueue, LiveHub

HANDSHAKE_TIMEOUT_SECONDS = 10
SESSION_CHECK_SECONDS = 30
CLOSE_UNAUTHENTICATED = 4401

router = APIRouter()


class Handshake(BaseModel):
    token: str


@router.websocket("/live")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    hub: LiveHub = websocket.app.state.live_hub
    await websocket.accept()
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            message = await websocket.receive()
            token = Handshake.model_validate_json(message.get("text") or "").token
            await hub.listening.wait()
        with hub.subscribe() as queue:
            connection = LiveConnection(websocket, context, token)
            await connection.serve(queue)
    except* (ValidationError, UnauthenticatedError, AccessNotGrantedError):
        close_code = CLOSE_UNAUTHENTICATED
    except* (TimeoutError, DatabaseUnavailableError, SQLAlchemyError, WebSocketException):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = status.WS_1000_NORMAL_CLOSURE
    # The client may have disconnected first, in which case there is nothing to close.
    with suppress(WebSocketDisconnect, RuntimeError):
        await websocket.close(close_code)


class LiveConnection:
    """One socket. `serve` ends only by raising the reason for closing it."""

    _actor: Actor

    def __init__(self, websocket: WebSocket, context: AppContext, token: str) -> None:
        self._websocket = websocket
        self._context = context
        self._token = token

    async def serve(self, queue: EventQueue) -> None:
        await self._load_actor()
        await self._websocket.send_json({"type": "ready"})
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self._forward_events(queue))
            tasks.create_task(self._answer_heartbeats())
            tasks.create_task(self._check_session_periodically())

    async def _load_actor(self) -> None:
        async with self._context.begin_transaction() as session:
            self._actor = await authenticate_token(
                session,
                token=self._token,
                secret_key=self._context.settings.secret_key,
                now=self._context.get_now(),
            )

    async def _forward_events(self, queue: EventQueue) -> None:
        while event := await queue.get():
            if event.permission is None and event.id == self._actor.user_id:
                await self._load_actor()
            elif event.permission is None or not self._actor.has_permission(event.permission):
                continue
            await self._websocket.send_text(event.model_dump_json(exclude={"permission"}))
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER)

    async def _answer_heartbeats(self) -> None:
        while (await self._websocket.receive())["type"] == "websocket.receive":
            await self._websocket.send_json({"type": "pong"})
        raise WebSocketDisconnect

    async def _check_session_periodically(self) -> None:
        while True:
            await asyncio.sleep(SESSION_CHECK_SECONDS)
            await self._load_actor()
