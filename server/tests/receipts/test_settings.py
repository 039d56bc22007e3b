import asyncio

import pytest

from tests.support.api import get_error, get_field_errors, get_json, list_audit_entries
from tests.support.donations import create_donation
from tests.support.receipts import (
    APPROVAL,
    create_donation_with_receipt,
    get_next_seq,
    request_receipt,
    set_trust_details,
    update_receipt_settings,
)


async def test_new_trust_starts_at_the_default_prefix_and_number_one(admin):
    settings = get_json(await admin.get("/settings/receipt"))

    assert (settings["trustName"], settings["nextReceiptNo"]) == (None, "TR-2027-00001")


@pytest.mark.parametrize("fields", [{}, {"trustName": "Seva Trust"}, {"regNumber": "E-1"}])
async def test_receipt_needs_trust_name_and_registration_number(admin, fields):
    await update_receipt_settings(admin, **fields)

    response = await request_receipt(admin, await create_donation(admin))

    assert get_error(response) == (409, "receipt_settings_missing")


@pytest.mark.parametrize(
    ("method", "path"),
    [("PATCH", "/settings/receipt"), ("POST", "/settings/receipt/confirm-sequence")],
)
async def test_next_number_cannot_be_an_issued_one(admin, method, path):
    await set_trust_details(admin, nextSeq=7)
    await create_donation_with_receipt(admin)

    response = await admin.request(method, path, json={"nextSeq": 7})

    assert get_error(response) == (409, "receipt_number_used")


async def test_mistyped_next_number_can_be_lowered_before_use(admin):
    await set_trust_details(admin, nextSeq=4200)

    assert (await update_receipt_settings(admin, nextSeq=42))["nextSeq"] == 42


async def test_setting_the_number_during_an_issue_never_reuses_it(admin):
    await set_trust_details(admin)
    donation = await create_donation(admin)

    await asyncio.gather(
        request_receipt(admin, donation), admin.patch("/settings/receipt", json={"nextSeq": 1})
    )

    assert await get_next_seq(admin) == 2


async def test_approvals_are_replaced_and_sorted_by_validity(admin):
    earlier = APPROVAL | {"number": "OLD", "validFrom": "2021-04-01", "validTo": "2026-03-31"}
    await update_receipt_settings(admin, approvals=[APPROVAL])

    settings = await update_receipt_settings(admin, approvals=[APPROVAL, earlier])

    assert [approval["number"] for approval in settings["approvals"]] == ["OLD", APPROVAL["number"]]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"pan": "ABCDE1234F"}, {"pan": "invalid_pan"}),
        ({"prefix": "T/R"}, {"prefix": "string_pattern_mismatch"}),
        ({"approvals": [APPROVAL, APPROVAL]}, {"approvals": "approvals_overlap"}),
        (
            {"approvals": [APPROVAL | {"validTo": "2026-03-31"}]},
            {"approvals.0.validTo": "validity_ends_before_start"},
        ),
    ],
)
async def test_invalid_setting_is_refused_by_field(admin, fields, expected_errors):
    assert get_field_errors(await admin.patch("/settings/receipt", json=fields)) == expected_errors


async def test_only_changed_settings_are_audited(admin, context):
    await set_trust_details(admin, approvals=[APPROVAL])

    await set_trust_details(admin, approvals=[APPROVAL], prefix="SR")

    entry = (await list_audit_entries(context, "receipt_settings"))[-1]
    assert (entry.old_values, entry.new_values) == ({"prefix": "TR"}, {"prefix": "SR"})


async def test_dashboard_shows_the_trust_name_to_every_role(admin, editor):
    await set_trust_details(admin)

    assert get_json(await editor.get("/dashboard"))["trustName"] == "Shri Ram Seva Trust"
