"""Every report, and the three shares of the statement, add up to the ledger to the paisa."""

import random

import pytest

from tests.support.api import get_json
from tests.support.donations import create_donation, void_donation
from tests.support.treasury import (
    GAURI,
    LEDGER_ROWS,
    YEAR_RANGE,
    build_row,
    get_ledger,
    get_report,
    import_rows,
    void_import,
)

STATEMENT_AMOUNT = 2501_00 + 9000_00 + 301_01 + 125000_00
REPAIR_AMOUNT = 750_25
BOX_AMOUNT = 4321_50
DATES = ("2026-03-31", "2026-04-01", "2026-08-15", "2026-08-16", "2027-01-10")
METHODS = ("cash", "upi", "bank", "cheque", "online")
DONORS = (
    GAURI,
    {"name": "Hema Rao", "pan": "", "address": "Hubli"},
    {"name": "Hema Rao", "pan": "CCCPR3456D", "address": ""},
    {"name": "=Uma", "pan": "DDDPU4567E", "address": "Goa"},
    {"name": "Uma Sen", "pan": "", "address": ""},
    {"name": "Hundi", "pan": "", "address": ""},
)


async def sum_pages(client, name, field, **params):
    total_amount, cursor = 0, {}
    while True:
        page = await get_report(client, name, taxYear=2026, limit=1, **params, **cursor)
        total_amount += sum(item[field] for item in page["items"])
        if page["nextCursor"] is None:
            return total_amount
        cursor = {"cursor": page["nextCursor"]}


async def sum_statement(client):
    return await sum_pages(client, "statement/rows", "amount")


async def sum_repair_list(client):
    return await sum_pages(client, "statement/donors", "totalAmount", group="needsRepair")


async def get_box_amount(client):
    return (await get_report(client, "statement", taxYear=2026))["donationBox"]["totalAmount"]


async def request_merge(client, donor_id, duplicate_id):
    return await client.post(f"/donors/{donor_id}/merge", json={"duplicateId": duplicate_id})


@pytest.fixture
async def treasurer(admin):
    """A year of imported, added and voided donations, with a merge and a repaired donor."""
    await import_rows(admin, LEDGER_ROWS)
    await void_import(admin, await import_rows(admin, [build_row(**GAURI, amount="77777")]))
    donor_ids = {item["donorName"]: item["donorId"] for item in (await get_ledger(admin))["items"]}
    await create_donation(admin, donorId=donor_ids["Gauri Kamath"], date="2026-03-31")
    await void_donation(admin, await create_donation(admin, donorId=donor_ids["Gauri Kamath"]))
    await create_donation(admin, donorName=None, isDonationBox=True, amount=BOX_AMOUNT)
    duplicate = await create_donation(admin, donorName="G. Kamath", amount=301_01, method="cash")
    get_json(await request_merge(admin, donor_ids["Gauri Kamath"], duplicate["donorId"]))
    repair = {"address": "Margao, Goa", "taxId": "EEEPD5678F"}
    get_json(await admin.patch(f"/donors/{donor_ids['José D’Souza']}", json=repair))
    return admin


async def test_statement_holds_the_ready_merged_and_repaired_donors(treasurer):
    assert await sum_statement(treasurer) == STATEMENT_AMOUNT


async def test_repair_list_holds_the_remaining_donor(treasurer):
    assert await sum_repair_list(treasurer) == REPAIR_AMOUNT


async def test_donation_box_is_totalled_apart(treasurer):
    assert await get_box_amount(treasurer) == BOX_AMOUNT


async def test_statement_repair_list_and_box_add_up_to_the_ledger(treasurer):
    totals = (await get_ledger(treasurer, **YEAR_RANGE))["totals"]

    assert totals["totalAmount"] == STATEMENT_AMOUNT + REPAIR_AMOUNT + BOX_AMOUNT


def generate_rows(generator, count):
    return [
        build_row(
            **generator.choice(DONORS),
            date=generator.choice(DATES),
            amount=f"{generator.randint(1, 9000)}.{generator.randrange(100):02}",
            method=generator.choice(METHODS),
            campaign=generator.choice(["", "Gaushala", "New hall"]),
        )
        for _ in range(count)
    ]


async def apply_random_changes(client, generator):
    results = [await import_rows(client, generate_rows(generator, 15)) for _ in range(3)]
    get_json(await void_import(client, results[1]))
    for donation in [item for item in (await get_ledger(client))["items"] if not item["voided"]]:
        changes = {"amount": generator.randint(1, 10**6), "date": generator.choice(DATES)}
        match generator.choice(["add", "edit", "void", "merge", "keep", "keep"]):
            case "add":
                await create_donation(client, **changes, method=generator.choice(METHODS))
            case "edit":
                get_json(await client.patch(f"/donations/{donation['id']}", json=changes))
            case "void":
                await void_donation(client, donation)
            case "merge":
                donors = get_json(await client.get("/donors"))["items"]
                duplicate = next(donor for donor in donors if donor["taxId"] is None)
                donor = generator.choice([donor for donor in donors if donor != duplicate])
                get_json(await request_merge(client, donor["id"], duplicate["id"]))


@pytest.mark.parametrize("seed", range(5))
async def test_every_report_gives_the_sum_of_the_ledgers_rows(admin, seed):
    await apply_random_changes(admin, random.Random(seed))
    donations = (await get_ledger(admin, **YEAR_RANGE))["items"]
    expected_amount = sum(item["amount"] for item in donations if not item["voided"])

    days = [await get_report(admin, "day", date=date) for date in DATES[1:]]
    items_by_report = {
        "months": (await get_report(admin, "months", taxYear=2026))["items"],
        "campaigns": (await get_report(admin, "campaigns", **YEAR_RANGE))["items"],
        "methods": (await get_report(admin, "methods", **YEAR_RANGE))["items"],
        "day methods": [item for day in days for item in day["methods"]],
        "day recorders": [item for day in days for item in day["recorders"]],
        "readiness": [(await get_report(admin, "statement", taxYear=2026))["totals"]],
    }
    amounts = {
        name: sum(item["totalAmount"] for item in items) for name, items in items_by_report.items()
    }
    amounts["statement"] = (
        await sum_statement(admin) + await sum_repair_list(admin) + await get_box_amount(admin)
    )

    assert amounts == dict.fromkeys(amounts, expected_amount)
