"""The production entry point."""

import asyncio
import gc
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Any, TypeVar

import click
import uvicorn
from fastapi import FastAPI

from nyas.app import create_app
from nyas.auth import challenges, service
from nyas.backup.create import create_backup
from nyas.backup.restore import restore_backup
from nyas.core.context import AppContext
from nyas.core.errors import DomainError, OperationError
from nyas.core.fields import normalize_email
from nyas.core.logging import configure_logging
from nyas.migrations.runner import check_schema_is_current, upgrade_schema
from nyas.startup import build_adapters, load_push_sender, load_settings, prepare_media_directory

GRACEFUL_SHUTDOWN_SECONDS = 30
# Above a reverse proxy's usual 60 s, so that the proxy closes an idle connection first.
KEEP_ALIVE_SECONDS = 75
WORKER_HEALTH_CHECK_SECONDS = 60
MAX_SOCKET_MESSAGE_BYTES = 4096
GC_ALLOCATION_THRESHOLD = 50_000

ResultT = TypeVar("ResultT")


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings()
    app = create_app(settings, build_adapters(settings, load_push_sender(settings)))
    # Without these, the garbage collector takes half of the time of a 5,000-row page.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def run_with_context(command: Callable[[AppContext], Awaitable[ResultT]]) -> ResultT:
    async def run() -> ResultT:
        settings = load_settings()
        context = AppContext(settings, build_adapters(settings))
        try:
            return await command(context)
        finally:
            await context.engine.dispose()

    return asyncio.run(run())


class CommandGroup(click.Group):
    """Prints an expected failure as its message, without a traceback."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except (OperationError, DomainError, OSError) as error:
            raise click.ClickException(str(error)) from error


@click.group(cls=CommandGroup)
@click.version_option(package_name="nyas")
def cli() -> None:
    """Run the Nyas server. Settings come from the environment."""


@cli.command()
def migrate() -> None:
    """Upgrade the database to this version's schema."""
    asyncio.run(upgrade_schema(load_settings().database_url))
    click.echo("The schema is up to date.")


@cli.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True, type=click.IntRange(0, 65535))
@click.option("--workers", default=1, show_default=True, type=click.IntRange(min=1))
def serve(host: str, port: int, workers: int) -> None:
    """Serve the API."""
    settings = load_settings()
    # Checked here too, since a worker that fails at start is only started again.
    load_push_sender(settings)
    prepare_media_directory(settings)
    asyncio.run(check_schema_is_current(settings.database_url))
    uvicorn.run(
        "nyas.cli:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=settings.trusted_proxy_addresses,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


@cli.command()
@click.argument("email", type=normalize_email)
def grant_admin(email: str) -> None:
    """Make EMAIL an active Super Admin."""

    async def grant(context: AppContext) -> None:
        await check_schema_is_current(context.settings.database_url)
        async with context.begin_transaction() as session:
            await service.grant_admin(session, email=email, now=context.get_now())

    run_with_context(grant)
    click.echo(f"{email} is an active Super Admin.")


@cli.command()
@click.argument("email", type=normalize_email)
def create_sign_in_code(email: str) -> None:
    """Print a code that works once, for 10 minutes, on EMAIL's code screen."""

    async def create(context: AppContext) -> str:
        await check_schema_is_current(context.settings.database_url)
        async with context.begin_transaction() as session:
            return await challenges.create_recovery_code(
                session, email=email, secret_key=context.settings.secret_key, now=context.get_now()
            )

    click.echo(run_with_context(create))


@cli.command("create-backup")
@click.argument("file", type=click.Path(dir_okay=False, path_type=Path))
def write_backup_file(file: Path) -> None:
    """Write the database and the media files to the new FILE. The server may keep running."""
    missing_names = run_with_context(lambda context: create_backup(context, file))
    if missing_names:
        raise OperationError(
            f"Wrote {file} without {len(missing_names)} files that MEDIA_DIRECTORY lacks, "
            f"such as {missing_names[0]}"
        )
    click.echo(f"Wrote {file}.")


@cli.command("restore-backup")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def restore_backup_file(file: Path) -> None:
    """Restore FILE into an empty database and an empty media directory."""
    manifest = run_with_context(lambda context: restore_backup(context, file))
    click.echo(
        f"Restored the backup of {manifest.created_at:%Y-%m-%d %H:%M %z}. Everyone must sign in "
        "again, and a Super Admin must confirm the next receipt number in Settings."
    )
