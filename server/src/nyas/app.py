import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from nyas.core.adapters import Adapters
from nyas.core.context import AppContext
from nyas.core.error_handlers import ErrorResponse, add_error_handlers
from nyas.core.middleware import BodyLimitMiddleware, ResponseMiddleware
from nyas.core.settings import Settings
from nyas.live.hub import LiveHub
from nyas.routers import ROUTERS
from nyas.scheduler import start_scheduler

# `content` keeps an error documented as JSON on a route whose success is a PDF.
ERROR_RESPONSE = {
    "model": ErrorResponse,
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = FastAPI(
        title="Nyas",
        version=version("nyas"),
        lifespan=run_background_tasks,
        openapi_url=None,
        # FastAPI's telemetry records query strings and exception messages, which can hold tax ids.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        responses={"4XX": ERROR_RESPONSE, "5XX": ERROR_RESPONSE},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.context = AppContext(settings, adapters)
    app.state.live_hub = LiveHub(settings.database_url)
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=1)
    return app


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    listener = asyncio.create_task(app.state.live_hub.listen_forever())
    try:
        async with start_scheduler(context):
            yield
    finally:
        listener.cancel()
        await context.engine.dispose()
