"""The production entry point."""

import asyncio
from collections.abc import Coroutine
from typing import Any, TypeVar

import click
import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError

from nyas.app import create_app
from nyas.auth import challenges, service
from nyas.core.adapters import Adapters, SystemClock
from nyas.core.context import AppContext
from nyas.core.errors import DomainError
from nyas.core.fields import normalize_email
from nyas.core.logging import configure_logging
from nyas.core.settings import Settings
from nyas.core.smtp import SmtpMailer
from nyas.migrations.runner import upgrade_schema

ResultT = TypeVar("ResultT")


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise click.ClickException("\n".join(["Invalid settings:", *lines])) from error


def build_adapters(settings: Settings) -> Adapters:
    return Adapters(clock=SystemClock(), mailer=SmtpMailer(settings), push_sender=None)


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings()
    return create_app(settings, build_adapters(settings))


def run_command(command: Coroutine[Any, Any, ResultT]) -> ResultT:
    try:
        return asyncio.run(command)
    except DomainError as error:
        raise click.ClickException(error.message) from error


@click.group()
def cli() -> None:
    """Run the Nyas server. Settings come from the environment."""


@cli.command()
def migrate() -> None:
    """Upgrade the database to this version's schema."""
    run_command(upgrade_schema(load_settings().database_url))


@cli.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", default=1, show_default=True)
def serve(host: str, port: int, workers: int) -> None:
    """Serve the API."""
    settings = load_settings()
    uvicorn.run(
        "nyas.cli:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=settings.trusted_proxy_addresses,
        access_log=False,
        ws_max_size=4096,
    )


@cli.command()
@click.argument("email", type=normalize_email)
def grant_admin(email: str) -> None:
    """Make EMAIL an active Super Admin."""
    settings = load_settings()
    context = AppContext(settings, build_adapters(settings))

    async def grant() -> None:
        async with context.begin_transaction() as session:
            await service.grant_admin(session, email=email, now=context.get_now())

    run_command(grant())
    click.echo(f"{email} is an active Super Admin.")


@cli.command()
@click.argument("email", type=normalize_email)
def create_sign_in_code(email: str) -> None:
    """Print a code that works once, for 10 minutes, on EMAIL's code screen."""
    settings = load_settings()
    context = AppContext(settings, build_adapters(settings))

    async def create() -> str:
        async with context.begin_transaction() as session:
            return await challenges.create_recovery_code(
                session, email=email, secret_key=settings.secret_key, now=context.get_now()
            )

    click.echo(run_command(create()))
