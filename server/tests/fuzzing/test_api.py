"""Schemathesis over the whole OpenAPI file. The FUZZ_ variables lengthen the run."""

import asyncio
import json
import os
import sys
from datetime import timedelta
from pathlib import Path

import pytest

from dev.accounts import sign_in_staff
from dev.seed import seed_demo_trust
from nyas.core.permissions import Role
from tests.support.media import upload_image, upload_pdf

EXAMPLE_COUNT = os.environ.get("FUZZ_EXAMPLE_COUNT", "3")
SEED = os.environ.get("FUZZ_SEED", "1")
PHASES = os.environ.get("FUZZ_PHASES", "fuzzing")
CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)


@pytest.fixture
async def fixtures_path(app, settings, context, clock, create_client, tmp_path):
    """A file with the tokens, and the ids of the demo trust's records, for the hooks."""
    clock.set_time(None)
    await seed_demo_trust(settings)
    admin = await create_client(Role.SUPER_ADMIN)
    fuzzer = await sign_in_staff(context, Role.SUPER_ADMIN, "fuzzer@example.org")
    ids_by_path = {}
    for path in {path.partition("/{")[0] for path in app.openapi()["paths"] if "{id}" in path}:
        ids = [item.get("id") for item in (await admin.get(path)).json().get("items", [])]
        # The fuzzer must not demote its own account.
        ids_by_path[path] = [value for value in ids if value not in (None, str(fuzzer.user.id))]
    admin.headers["Authorization"] = f"Bearer {fuzzer.token}"
    fixtures = {
        "token": fuzzer.token,
        "disposableToken": (await sign_in_staff(context, Role.MODERATOR)).token,
        "idsByPath": ids_by_path,
        "valuesByField": {
            "email": ["devotee@example.org"],
            "phone": ["098200 00000"],
            "link": ["https://youtu.be/-bcDEF_1234"],
            "topic": [topic["key"] for topic in (await admin.get("/topics")).json()["items"]],
        },
        "dates": [str(context.get_now().date() + timedelta(days=day)) for day in range(-7, 15)],
        "fileKeys": [await upload_image(admin), await upload_pdf(admin)],
    }
    path = tmp_path / "fixtures.json"
    path.write_text(json.dumps(fixtures))
    return path


async def test_no_input_gets_a_server_error_or_a_response_outside_the_schema(
    app, live_url, fixtures_path, tmp_path
):
    (tmp_path / "openapi.json").write_text(json.dumps(app.openapi()))
    variables = {
        "SCHEMATHESIS_HOOKS": str(Path(__file__).with_name("hooks.py")),
        "FUZZ_FIXTURES_PATH": str(fixtures_path),
        "NO_PROXY": "127.0.0.1",
    }

    process = await asyncio.create_subprocess_exec(
        *(Path(sys.executable).with_name("schemathesis"), "run", "openapi.json"),
        f"--url={live_url.replace('ws:', 'http:').removesuffix('/live')}",
        f"--checks={','.join(CHECKS)}",
        *(f"--phases={PHASES}", f"--max-examples={EXAMPLE_COUNT}", f"--seed={SEED}"),
        *("--generation-with-security-parameters=false", "--generation-database=none"),
        *("--suppress-health-check=all", "--max-redirects=0", "--request-timeout=60"),
        cwd=tmp_path,
        env=os.environ | variables,
    )

    assert await process.wait() == 0
