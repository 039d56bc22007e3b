import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from tests.support.api import get_json, open_live_socket, receive_event
from tests.support.donations import create_donation


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        await receive_event(socket)
    return closed.value.rcvd.code


async def test_committed_change_is_sent_with_its_id_only(live_url, admin):
    async with open_live_socket(live_url, admin) as socket:
        donation = await create_donation(admin)

        assert await receive_event(socket) == {"type": "donation.created", "id": donation["id"]}


async def test_editor_receives_no_donation_event(live_url, admin, editor):
    async with open_live_socket(live_url, editor) as socket:
        await create_donation(admin)
        await editor.patch("/auth/me", json={"name": "Gopal"})

        assert (await receive_event(socket))["type"] == "account.updated"


async def test_editor_dashboard_has_no_donation_figures(admin, editor):
    await create_donation(admin)

    assert "donations" not in get_json(await editor.get("/dashboard"))


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "not json", b"\x00"])
async def test_invalid_handshake_closes_the_socket(live_url, message):
    async with connect(live_url, proxy=None) as socket:
        await socket.send(message)

        assert await receive_close_code(socket) == 4401


async def test_sign_out_closes_the_socket(live_url, admin):
    async with open_live_socket(live_url, admin) as socket:
        await admin.post("/auth/sign-out")

        assert await receive_close_code(socket) == 4401


async def test_heartbeat_is_answered(live_url, admin):
    async with open_live_socket(live_url, admin) as socket:
        await socket.send('{"type": "ping"}')

        assert await receive_event(socket) == {"type": "pong"}


async def test_clients_reconnect_and_receive_events_after_the_listener_is_cut(
    live_url, admin, context
):
    async with open_live_socket(live_url, admin) as socket:
        async with context.begin_transaction() as session:
            await session.execute(
                text(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                    "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
                )
            )
        assert await receive_close_code(socket) == 1013

    async with open_live_socket(live_url, admin) as socket:
        await create_donation(admin)
        assert (await receive_event(socket))["type"] == "donation.created"
