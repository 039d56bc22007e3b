import asyncio
import json
from contextlib import asynccontextmanager, contextmanager

from sqlalchemy import event, select
from websockets.asyncio.client import connect

from nyas.core.audit import AuditEntry

RECEIVE_TIMEOUT_SECONDS = 20


def get_json(response):
    """Return the body of a successful response, or fail the test with the error."""
    assert response.is_success, response.text
    return response.json()


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    assert response.status_code == 422, response.text
    return response.json()["params"]["fields"]


async def list_audit_entries(context, entity):
    statement = select(AuditEntry).filter_by(entity=entity).order_by(AuditEntry.entry_number)
    async with context.begin_transaction() as session:
        return (await session.scalars(statement)).all()


@contextmanager
def record_statements(context):
    """Yield a list that collects the SQL statements run inside the block."""
    statements = []

    def record(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(context.engine.sync_engine, "before_cursor_execute", record)
    try:
        yield statements
    finally:
        event.remove(context.engine.sync_engine, "before_cursor_execute", record)


@asynccontextmanager
async def open_live_socket(live_url, client):
    """Yield a `/live` socket that is signed in like `client` and has answered "ready"."""
    async with connect(live_url, proxy=None) as socket:
        await socket.send(json.dumps({"token": client.headers["Authorization"].split()[1]}))
        assert await receive_event(socket) == {"type": "ready"}
        yield socket


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))
