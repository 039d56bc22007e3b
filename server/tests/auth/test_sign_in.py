import asyncio
import re
from datetime import timedelta

import pytest

from dev.mailer import get_text
from nyas.auth.challenges import create_recovery_code
from nyas.auth.service import find_user
from tests.support.api import get_error, get_json

ADMIN_EMAIL = "admin@example.org"
WRONG_CODE = "not-the-code"


@pytest.fixture
def request_code(anonymous, mailer):
    """Request a code and return the body that verifies it."""

    async def request(email=ADMIN_EMAIL, client=anonymous):
        challenge = get_json(await client.post("/auth/request", json={"email": email}))
        code = re.search(r"\d{6,}", get_text(mailer.messages[-1]))[0]
        return {"challengeId": challenge["challengeId"], "code": code}

    return request


async def guess_code(client, body, attempt_count):
    for _ in range(attempt_count):
        await client.post("/auth/verify", json=body | {"code": WRONG_CODE})


async def test_first_user_becomes_super_admin(anonymous, request_code):
    response = await anonymous.post("/auth/verify", json=await request_code())

    assert get_json(response)["user"]["role"] == "super_admin"


async def test_one_of_two_simultaneous_first_users_becomes_super_admin(anonymous, request_code):
    bodies = [await request_code("a@example.org"), await request_code("b@example.org")]

    responses = await asyncio.gather(*(anonymous.post("/auth/verify", json=b) for b in bodies))

    assert sorted(response.status_code for response in responses) == [200, 403]


async def test_bootstrap_address_keeps_others_from_becoming_super_admin(
    anonymous, request_code, settings, monkeypatch
):
    monkeypatch.setattr(settings, "bootstrap_admin_email", "owner@example.org")

    response = await anonymous.post("/auth/verify", json=await request_code())

    assert get_error(response) == (403, "access_not_granted")


async def test_unknown_address_is_refused_and_kept_as_a_devotee(admin, request_code, context):
    response = await admin.post("/auth/verify", json=await request_code("new@example.org"))

    assert get_error(response) == (403, "access_not_granted")
    async with context.begin_transaction() as session:
        assert (await find_user(session, "new@example.org")).role == "devotee"


async def test_inactive_staff_member_is_refused(admin, request_code, context):
    async with context.begin_transaction() as session:
        (await find_user(session, ADMIN_EMAIL)).active = False

    response = await admin.post("/auth/verify", json=await request_code())

    assert get_error(response) == (403, "access_not_granted")


async def test_address_is_trimmed_and_compared_without_case(admin, request_code):
    response = await admin.post("/auth/verify", json=await request_code(" Admin@Example.ORG "))

    assert get_json(response)["user"]["email"] == ADMIN_EMAIL


async def test_code_works_once_when_sent_twice_at_the_same_time(anonymous, request_code):
    body = await request_code()

    responses = await asyncio.gather(*(anonymous.post("/auth/verify", json=body) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 401]


async def test_code_expires_after_ten_minutes(anonymous, request_code, clock):
    body = await request_code()
    clock.advance(timedelta(minutes=10))

    assert get_error(await anonymous.post("/auth/verify", json=body)) == (401, "code_expired")


async def test_five_wrong_attempts_end_a_code(anonymous, request_code):
    body = await request_code()
    await guess_code(anonymous, body, 5)

    assert get_error(await anonymous.post("/auth/verify", json=body)) == (401, "code_expired")


async def test_eleventh_code_for_one_address_in_an_hour_is_refused(anonymous, request_code):
    for _ in range(10):
        await request_code()

    response = await anonymous.post("/auth/request", json={"email": ADMIN_EMAIL})

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "3600"


async def test_sixty_first_code_for_one_client_in_an_hour_is_refused(anonymous, request_code):
    for index in range(60):
        await request_code(f"user{index}@example.org")

    response = await anonymous.post("/auth/request", json={"email": ADMIN_EMAIL})

    assert get_error(response) == (429, "rate_limited")


async def test_twenty_wrong_attempts_lengthen_the_next_code(anonymous, request_code):
    for _ in range(4):
        await guess_code(anonymous, await request_code(), 5)

    assert len((await request_code())["code"]) == 10


async def test_strangers_guesses_do_not_lock_the_owner_out(admin, create_client, request_code):
    owner_body = await request_code()
    stranger = await create_client(address="127.0.0.2")
    for _ in range(10):
        await guess_code(stranger, await request_code(client=stranger), 5)

    assert (await admin.post("/auth/verify", json=owner_body)).status_code == 200
    assert (await admin.post("/auth/verify", json=await request_code())).status_code == 200
    assert (await admin.get("/auth/me")).status_code == 200


async def test_recovery_code_signs_in_while_smtp_is_down(anonymous, mailer, context):
    mailer.is_available = False
    refusal = await anonymous.post("/auth/request", json={"email": ADMIN_EMAIL})
    async with context.begin_transaction() as session:
        code = await create_recovery_code(
            session,
            email=ADMIN_EMAIL,
            secret_key=context.settings.secret_key,
            now=context.get_now(),
        )

    body = {"challengeId": refusal.json()["params"]["challengeId"], "code": code}
    response = await anonymous.post("/auth/verify", json=body)

    assert get_error(refusal) == (503, "mail_unavailable")
    assert response.status_code == 200
