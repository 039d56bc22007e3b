"""The dev entry point: the production app with stand-ins for mail, push and the clock."""

import asyncio
import signal
import socket
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.adapters import FakeAdapters
from dev.control_routes import build_control_router
from dev.database import create_temporary_database, prepare_dev_database
from dev.settings import build_dev_settings
from nyas.app import create_app
from nyas.core.logging import configure_logging


async def serve_app(app: FastAPI, port: int) -> None:
    # The browser preview is served from another loopback port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    with socket.create_server(("127.0.0.1", port)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        print(f"Server: http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
        config = uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=2)
        await uvicorn.Server(config).serve([listener])


async def serve_dev_database(port: int) -> None:
    settings = build_dev_settings(await prepare_dev_database())
    await serve_app(create_app(settings, FakeAdapters()), port)


async def serve_temporary_database(port: int) -> None:
    async with create_temporary_database() as database_url:
        with TemporaryDirectory() as media_directory:
            adapters = FakeAdapters()
            app = create_app(build_dev_settings(database_url, Path(media_directory)), adapters)
            app.include_router(build_control_router(adapters))
            await serve_app(app, port)


@click.command()
@click.option("--port", default=8000, help="0 takes any free port.")
@click.option("--temporary", is_flag=True, help="Use a throwaway database, with /dev routes.")
def main(port: int, temporary: bool) -> None:
    configure_logging("warning")
    # uvicorn raises the signal again after its shutdown, which would skip dropping the database.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: None)
    asyncio.run(serve_temporary_database(port) if temporary else serve_dev_database(port))


if __name__ == "__main__":
    main()
