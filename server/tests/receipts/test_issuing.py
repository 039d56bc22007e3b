import asyncio
from datetime import datetime

import pytest

from nyas.receipts.service import require_sequence_confirmation
from tests.support.api import get_error, get_json, list_audit_entries
from tests.support.donations import create_donation, void_donation
from tests.support.receipts import (
    create_donation_with_receipt,
    download_receipt,
    get_next_seq,
    get_receipt_text,
    request_receipt,
    set_trust_details,
    update_receipt_settings,
)

# A private-use character: no font has it, whatever the system has installed.
UNPRINTABLE_CHARACTER = "\U0010fffd"


@pytest.fixture(autouse=True)
async def trust_details(admin):
    await set_trust_details(admin)


async def test_first_receipt_has_prefix_year_and_number_one(admin):
    donation = await create_donation_with_receipt(admin)

    assert donation["receiptNo"] == "TR-2027-00001"


async def test_simultaneous_requests_use_each_number_once(admin):
    donations = [await create_donation(admin) for _ in range(20)]

    responses = await asyncio.gather(*(request_receipt(admin, each) for each in donations))

    numbers = sorted(get_json(response)["receiptNo"] for response in responses)
    assert numbers == [f"TR-2027-{number:05}" for number in range(1, 21)]


async def test_simultaneous_requests_for_one_donation_return_the_same_receipt(admin):
    donation = await create_donation(admin)

    first, second = await asyncio.gather(*(request_receipt(admin, donation) for _ in range(2)))

    assert get_json(first) == get_json(second)
    assert await get_next_seq(admin) == 2


async def test_failed_rendering_uses_no_number(admin):
    await create_donation_with_receipt(admin)
    unprintable = await create_donation(admin, donorName=f"Ravi {UNPRINTABLE_CHARACTER}")
    assert (await request_receipt(admin, unprintable)).is_error

    donation = await create_donation_with_receipt(admin)

    assert donation["receiptNo"] == "TR-2027-00002"


async def test_character_without_a_font_is_refused_by_name(admin):
    donation = await create_donation(admin, donorName=f"Ravi {UNPRINTABLE_CHARACTER}")

    response = await request_receipt(admin, donation)

    assert get_error(response) == (409, "unprintable_character")
    assert response.json()["params"] == {"character": UNPRINTABLE_CHARACTER}


async def test_sequence_continues_into_the_next_year(admin, clock):
    clock.set_time(datetime.fromisoformat("2026-12-31T23:50:00+05:30"))
    december = await create_donation_with_receipt(admin)
    clock.set_time(datetime.fromisoformat("2027-01-01T00:10:00+05:30"))

    january = await create_donation_with_receipt(admin, date="2026-12-31")

    assert (december["receiptNo"], january["receiptNo"]) == ("TR-2026-00001", "TR-2027-00002")


async def test_sequence_can_continue_a_paper_book(admin):
    await update_receipt_settings(admin, prefix="SRST", nextSeq=42)

    assert (await create_donation_with_receipt(admin))["receiptNo"] == "SRST-2027-00042"


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"donorName": None, "isDonationBox": True}, "donation_box_has_no_receipt"),
        ({"paperReceiptNo": "B-17"}, "donation_has_paper_receipt"),
    ],
)
async def test_donation_that_takes_no_receipt_is_refused(admin, fields, code):
    donation = await create_donation(admin, **fields)

    assert get_error(await request_receipt(admin, donation)) == (409, code)


async def test_voided_donation_gets_no_receipt(admin):
    donation = await void_donation(admin, await create_donation(admin))

    assert get_error(await request_receipt(admin, donation)) == (409, "donation_voided")


async def test_issuing_is_audited(admin, context):
    await create_donation_with_receipt(admin)

    entry = (await list_audit_entries(context, "donation"))[-1]

    assert (entry.action, entry.new_values) == ("receipt_issued", {"receiptNo": "TR-2027-00001"})


async def test_later_edits_leave_the_receipt_unchanged(admin):
    donation = await create_donation_with_receipt(admin)
    original_pdf = await download_receipt(admin, donation)

    await update_receipt_settings(admin, trustName="Renamed Trust")
    get_json(await admin.patch(f"/donors/{donation['donorId']}", json={"name": "Anita Rao"}))

    assert await download_receipt(admin, donation) == original_pdf


async def test_void_stamps_the_receipt_under_its_key(admin):
    donation = await create_donation_with_receipt(admin)

    await void_donation(admin, donation, reason="Cheque bounced")

    text = await get_receipt_text(admin, donation)
    assert "VOID" in text
    assert "Voided on 10 January 2027: Cheque bounced" in text


async def test_void_copy_keeps_the_details_of_the_issue_date(admin):
    donation = await create_donation_with_receipt(admin)
    await update_receipt_settings(admin, trustName="Renamed Trust")

    await void_donation(admin, donation)

    assert "Shri Ram Seva Trust" in await get_receipt_text(admin, donation)


async def test_receipt_issued_during_a_void_is_never_left_unstamped(admin):
    donation = await create_donation(admin)

    _, voided = await asyncio.gather(
        request_receipt(admin, donation), void_donation(admin, donation)
    )

    assert voided["receiptNo"] is None or "VOID" in await get_receipt_text(admin, voided)


async def test_restored_backup_blocks_receipts(admin, context):
    async with context.begin_transaction() as session:
        await require_sequence_confirmation(session)

    response = await request_receipt(admin, await create_donation(admin))

    assert get_error(response) == (409, "receipt_sequence_unconfirmed")


async def test_confirmed_sequence_resumes_receipts_at_the_given_number(admin, context):
    async with context.begin_transaction() as session:
        await require_sequence_confirmation(session)

    get_json(await admin.post("/settings/receipt/confirm-sequence", json={"nextSeq": 9}))

    assert (await create_donation_with_receipt(admin))["receiptNo"] == "TR-2027-00009"


async def test_receipt_is_served_without_caching(admin):
    donation = await create_donation_with_receipt(admin)

    response = await admin.get(f"/media/{donation['receiptFileKey']}")

    assert "no-store" in response.headers["Cache-Control"]


async def test_other_roles_cannot_download_a_receipt(admin, editor, moderator):
    path = f"/media/{(await create_donation_with_receipt(admin))['receiptFileKey']}"

    assert [(await client.get(path)).status_code for client in (editor, moderator)] == [403, 403]
