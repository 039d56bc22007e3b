import base64
from datetime import timedelta

from nyas.core.permissions import Role
from tests.support.api import get_error, get_json


async def test_sign_out_revokes_the_token(admin):
    await admin.post("/auth/sign-out")

    assert get_error(await admin.get("/auth/me")) == (401, "unauthenticated")


async def test_session_ends_after_thirty_days(admin, clock):
    clock.advance(timedelta(days=30))

    assert get_error(await admin.get("/auth/me")) == (401, "unauthenticated")


async def test_altered_token_is_refused(admin):
    admin.headers["Authorization"] += "x"

    assert get_error(await admin.get("/auth/me")) == (401, "unauthenticated")


async def test_revoking_other_sessions_keeps_the_current_one(admin, create_client):
    lost_phone = await create_client(Role.SUPER_ADMIN)

    await admin.delete("/auth/sessions")

    assert (await lost_phone.get("/auth/me")).status_code == 401
    sessions = get_json(await admin.get("/auth/sessions"))["items"]
    assert [session["isCurrent"] for session in sessions] == [True]


async def test_another_users_session_cannot_be_revoked(admin, editor):
    [admin_session] = get_json(await admin.get("/auth/sessions"))["items"]

    response = await editor.delete(f"/auth/sessions/{admin_session['id']}")

    assert get_error(response) == (404, "not_found")


async def test_account_lists_the_permissions_of_its_role(editor):
    account = get_json(await editor.get("/auth/me"))

    assert account["permissions"] == ["events", "broadcasts", "publishing"]


async def test_profile_phone_is_stored_in_international_form(editor):
    account = get_json(await editor.patch("/auth/me", json={"phone": "098200 00000"}))

    assert account["phone"] == "+919820000000"


async def test_profile_update_cannot_change_the_role(editor):
    response = await editor.patch("/auth/me", json={"role": "super_admin"})

    assert get_error(response) == (422, "invalid_input")


async def test_unsigned_token_is_refused(admin):
    _, claims, _ = admin.headers["Authorization"].split(".")
    header = base64.urlsafe_b64encode(b'{"alg":"none","typ":"JWT"}').decode().rstrip("=")
    admin.headers["Authorization"] = f"Bearer {header}.{claims}."

    assert (await admin.get("/auth/me")).status_code == 401
