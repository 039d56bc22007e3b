import asyncio
from pathlib import Path

import pytest

from dev.database import build_database_url, create_temporary_database
from dev.push_sender import FakePushSender
from dev.server_process import NYAS_EXECUTABLE, build_environment
from nyas.core.settings import Settings
from nyas.startup import load_push_sender
from tests.support.api import get_json, list_audit_entries
from tests.support.operations import fetch_rows, run_nyas

REQUIRED_VARIABLES = ["DATABASE_URL", "SECRET_KEY", "MEDIA_DIRECTORY", "SMTP_HOST", "SMTP_SENDER"]


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
async def test_missing_setting_is_named(settings, name):
    result = await run_nyas(settings, "serve", **{name: None})

    assert result.exit_code == 1
    assert f"{name}: Field required" in result.output


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/nyas"),
        ("SECRET_KEY", "too-short"),
        ("MEDIA_DIRECTORY", __file__),
        ("SMTP_SENDER", "office"),
        ("SMTP_PASSWORD", "without-a-username"),
        ("TIME_ZONE", "Asia/Nashik"),
        ("HOLIDAY_SUBDIVISION", "XX"),
        ("TRUSTED_PROXY_ADDRESSES", "*"),
        ("PUSH_SENDER", "no_factory"),
        ("PUSH_SENDER", "missing_module:create_sender"),
        ("PUSH_SENDER", "builtins:object"),
    ],
)
async def test_invalid_setting_is_named(settings, name, value):
    result = await run_nyas(settings, "serve", **{name: value})

    assert result.exit_code == 1
    assert name in result.output


async def test_refused_secret_is_not_printed(settings):
    result = await run_nyas(settings, "serve", SECRET_KEY="too-short-secret")

    assert "too-short-secret" not in result.output


async def test_smtp_password_is_refused_without_encryption(settings):
    login = {"SMTP_HOST": "smtp.example.org", "SMTP_USERNAME": "office", "SMTP_PASSWORD": "secret"}

    result = await run_nyas(settings, "serve", SMTP_SECURITY="none", **login)

    assert "clear text" in result.output


def test_example_file_lists_every_setting():
    lines = (Path(__file__).parents[1] / ".env.example").read_text().splitlines()
    names = {line.partition("=")[0].lower() for line in lines if line[:1].isupper()}

    assert names == set(Settings.model_fields)


def test_push_sender_is_built_by_its_factory(settings):
    settings = settings.model_copy(update={"push_sender": "dev.push_sender:FakePushSender"})

    assert isinstance(load_push_sender(settings), FakePushSender)


def test_push_sender_is_unbound_by_default(settings):
    assert load_push_sender(settings) is None


async def test_unreachable_database_is_named(settings):
    result = await run_nyas(settings, "serve", DATABASE_URL=build_database_url("nyas_missing"))

    assert result.exit_code == 1
    assert "Cannot connect to DATABASE_URL" in result.output


@pytest.mark.parametrize("revision", [None, "0001"])
async def test_older_schema_is_not_served(settings, revision):
    async with create_temporary_database(revision) as database_url:
        result = await run_nyas(settings, "serve", DATABASE_URL=database_url)

    assert result.exit_code == 1
    assert "Run `nyas migrate`" in result.output


@pytest.mark.parametrize("command", ["serve", "migrate"])
async def test_newer_schema_is_refused(settings, command):
    async with create_temporary_database("0001") as database_url:
        await fetch_rows(database_url, "UPDATE alembic_version SET version_num = '9999'")

        result = await run_nyas(settings, command, DATABASE_URL=database_url)

    assert result.exit_code == 1
    assert "9999 is from a newer version" in result.output


async def test_simultaneous_migrations_both_succeed(settings):
    async with create_temporary_database(None) as database_url:
        environment = build_environment(settings) | {"DATABASE_URL": database_url}
        processes = [
            await asyncio.create_subprocess_exec(NYAS_EXECUTABLE, "migrate", env=environment)
            for _ in range(2)
        ]

        assert [await process.wait() for process in processes] == [0, 0]


async def test_grant_admin_promotes_a_staff_member(settings, editor):
    await run_nyas(settings, "grant-admin", "Editor@Example.org")

    assert get_json(await editor.get("/auth/me"))["role"] == "super_admin"


async def test_grant_admin_of_a_new_address_is_audited_without_an_actor(settings, context):
    await run_nyas(settings, "grant-admin", "owner@example.org")

    [entry] = await list_audit_entries(context, "user")
    assert (entry.actor_id, entry.new_values["role"]) == (None, "super_admin")


async def test_grant_admin_refuses_an_invalid_address(settings):
    result = await run_nyas(settings, "grant-admin", "owner")

    assert result.exit_code == 2
    assert "Not a valid e-mail address" in result.output


async def test_printed_code_signs_in_while_smtp_is_down(settings, anonymous, mailer, clock):
    clock.set_time(None)
    mailer.is_available = False
    refusal = await anonymous.post("/auth/request", json={"email": "owner@example.org"})
    code = (await run_nyas(settings, "create-sign-in-code", "owner@example.org")).output.strip()

    response = await anonymous.post(
        "/auth/verify", json={"challengeId": refusal.json()["params"]["challengeId"], "code": code}
    )

    assert get_json(response)["user"]["email"] == "owner@example.org"
