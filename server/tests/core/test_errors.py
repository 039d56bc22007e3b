import json

import httpx
import pytest
import structlog
from sqlalchemy import event

from dev.adapters import FakeAdapters
from dev.database import build_database_url
from nyas.app import create_app
from tests.support.api import get_error, get_field_errors, get_json
from tests.support.donations import build_donation, create_donation
from tests.support.operations import fetch_rows

JSON_HEADERS = {"Content-Type": "application/json"}

SELECT_OPEN_TRANSACTIONS = """
    SELECT query FROM pg_stat_activity
    WHERE datname = current_database() AND state = 'idle in transaction'
"""


def fail_commit(connection):
    raise RuntimeError("commit failed")


async def test_unknown_path_has_the_error_shape(anonymous):
    assert get_error(await anonymous.get("/missing")) == (404, "not_found")


async def test_declared_body_over_the_limit_is_refused(anonymous):
    response = await anonymous.post("/auth/request", json={"email": "a" * 1024 * 1024})

    assert get_error(response) == (413, "too_large")


async def test_streamed_body_over_the_limit_is_refused(anonymous):
    async def generate_chunks():
        for _ in range(20):
            yield b" " * 100_000

    response = await anonymous.post(
        "/auth/request", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "too_large")


@pytest.mark.parametrize("content", [b"{", b"[" * 100_000, b"\xff\xfe{"])
async def test_malformed_json_is_refused(anonymous, content):
    response = await anonymous.post("/auth/request", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("title", ["a\x00b", "\ud800", "   ", "a" * 121])
async def test_text_that_cannot_be_stored_is_refused_at_its_field(admin, title):
    content = json.dumps({"title": title})

    response = await admin.post("/campaigns", content=content, headers=JSON_HEADERS)

    assert list(get_field_errors(response)) == ["title"]


async def test_failed_commit_is_not_answered_as_success(admin, context):
    event.listen(context.engine.sync_engine, "commit", fail_commit, once=True)

    response = await admin.post("/donations", json=build_donation())

    assert get_error(response) == (500, "internal_error")


async def test_failed_commit_leaves_no_transaction_open(admin, context):
    event.listen(context.engine.sync_engine, "commit", fail_commit, once=True)

    await admin.post("/donations", json=build_donation())

    assert await fetch_rows(context.settings.database_url, SELECT_OPEN_TRANSACTIONS) == []


async def test_unreachable_database_answers_503(settings):
    missing_url = build_database_url("nyas_missing_database")
    app = create_app(settings.model_copy(update={"database_url": missing_url}), FakeAdapters())

    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://t") as client:
        assert get_error(await client.get("/health")) == (503, "database_unavailable")


async def test_log_holds_no_token_or_tax_id(admin):
    with structlog.testing.capture_logs() as entries:
        await create_donation(admin, donorTaxId="AAAPA1234A")
        get_json(await admin.get("/donations", params={"search": "AAAPA1234A"}))

    assert [entry["route"] for entry in entries] == ["/donations", "/donations"]
    assert "AAAPA1234A" not in str(entries)
    assert admin.headers["Authorization"].split()[1] not in str(entries)


async def test_response_over_https_has_strict_transport_security(anonymous):
    response = await anonymous.get("https://test/health")

    assert response.headers["Strict-Transport-Security"] == "max-age=31536000"
