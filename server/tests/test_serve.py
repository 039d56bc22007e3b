"""Tests of `nyas serve` as a real process."""

import asyncio

import httpx
import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed

from dev.server_process import build_environment, run_server_process
from nyas.core.permissions import Role
from tests.support.api import get_json, open_live_socket, receive_event
from tests.support.donations import build_donation
from tests.support.operations import fetch_rows, wait_until
from tests.support.receipts import (
    create_donation_with_receipt,
    get_receipt_text,
    set_trust_details,
)

SELECT_BLOCKED_QUERIES = """
    SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
"""
CLOSE_SERVICE_RESTART = 1012


@pytest.fixture
async def process(app, settings, tmp_path):
    environment = build_environment(settings)
    async with run_server_process(environment, tmp_path / "log", worker_count=2) as process:
        yield process


@pytest.fixture
async def client(process, create_client, clock):
    """A Super Admin's client of `process`, which follows real time."""
    clock.set_time(None)
    headers = (await create_client(Role.SUPER_ADMIN)).headers
    async with httpx.AsyncClient(
        base_url=process.url, headers=headers, timeout=60, trust_env=False
    ) as client:
        yield client


async def test_two_workers_issue_a_receipt(client):
    await set_trust_details(client)

    donation = await create_donation_with_receipt(client)

    assert donation["receiptNo"] in await get_receipt_text(client, donation)


async def test_shutdown_closes_sockets_and_completes_a_running_request(process, client, context):
    async with (
        open_live_socket(process.live_url, client) as socket,
        context.begin_transaction() as blocker,
    ):
        await blocker.execute(text("LOCK donations"))
        request = asyncio.create_task(client.post("/donations", json=build_donation()))
        await wait_until(lambda: fetch_rows(context.settings.database_url, SELECT_BLOCKED_QUERIES))

        shutdown = asyncio.create_task(process.terminate())

        with pytest.raises(ConnectionClosed) as closed:
            await receive_event(socket)
    assert closed.value.rcvd.code == CLOSE_SERVICE_RESTART
    assert get_json(await request)["amount"] == 5001_00
    await shutdown


async def test_trusted_proxy_passes_each_clients_address_to_the_rate_limit(client):
    async def request_code(address):
        body, headers = {"email": "owner@example.org"}, {"X-Forwarded-For": address}
        return (await client.post("/auth/request", json=body, headers=headers)).json()["code"]

    for _ in range(10):
        await request_code("192.0.2.1")

    assert await request_code("192.0.2.1") == "rate_limited"
    assert await request_code("192.0.2.2") == "mail_unavailable"
