"""The three totals tables equal SUM over the ledger after any sequence of changes."""

import asyncio
import random

import pytest
from sqlalchemy import text

from tests.support.api import get_json
from tests.support.donations import create_campaign, create_donation

KEYS_BY_TABLE = {
    "daily_totals": "date, method",
    "campaign_totals": "campaign_id",
    "donor_totals": "donor_id",
}
CHANGE_COUNT = 60


async def assert_totals_equal_sums(context):
    async with context.begin_transaction() as session:
        for table, key in KEYS_BY_TABLE.items():
            stored = await session.execute(
                text(f"""
                    SELECT {key}, donation_count, total_amount FROM {table}
                    WHERE (donation_count, total_amount) <> (0, 0)
                """)
            )
            expected = await session.execute(
                text(f"""
                    SELECT {key}, count(*), sum(amount) FROM donations
                    WHERE NOT voided AND ({key}) IS NOT NULL GROUP BY {key}
                """)
            )
            assert set(stored) == set(expected), table


def choose_fields(generator, campaign_ids):
    donor_index = generator.randrange(6)
    donor = {"donorName": f"Donor {donor_index}", "donorEmail": f"d{donor_index}@example.org"}
    return {
        "amount": generator.randint(1, 10**10),
        "date": f"2027-01-0{generator.randint(1, 3)}",
        "method": generator.choice(["cash", "upi", "bank"]),
        "campaignId": generator.choice([None, *campaign_ids]),
        "cashLimitAcknowledged": True,
        "isDonationBox": donor_index == 0,
        **(donor if donor_index else {}),
    }


async def apply_random_change(client, generator, campaign_ids):
    fields = choose_fields(generator, campaign_ids)
    ledger = get_json(await client.get("/donations", params={"limit": 1000}))["items"]
    donations = [donation for donation in ledger if not donation["voided"]]
    donor_ids = list(dict.fromkeys(each["donorId"] for each in ledger if each["donorId"]))
    if len(donations) < 5 or len(donor_ids) < 2:
        return await client.post("/donations", json=fields)
    donation = generator.choice(donations)
    path = f"/donations/{donation['id']}"
    donor_id, duplicate_id = generator.sample(donor_ids, 2)
    requests = [
        ("POST", "/donations", fields),
        ("PATCH", path, fields),
        ("POST", f"{path}/void", {"reason": "Mistake"}),
        ("POST", f"{path}/reenter", fields | {"voidReason": "Mistake"}),
        ("POST", f"/donors/{donor_id}/merge", {"duplicateId": duplicate_id}),
    ]
    if donation["donorId"]:
        requests.append(
            ("POST", f"{path}/move", {"donorId": donor_id, "cashLimitAcknowledged": True})
        )
    method, request_path, body = generator.choice(requests)
    return await client.request(method, request_path, json=body)


@pytest.mark.parametrize("seed", range(3))
async def test_totals_equal_sums_after_each_random_change(admin, context, seed):
    generator = random.Random(seed)
    campaign_ids = [(await create_campaign(admin, title=title))["id"] for title in "AB"]

    for _ in range(CHANGE_COUNT):
        get_json(await apply_random_change(admin, generator, campaign_ids))

        await assert_totals_equal_sums(context)


async def test_totals_equal_sums_after_simultaneous_creates(admin, context):
    generator = random.Random(0)
    campaign_ids = [(await create_campaign(admin))["id"]]

    await asyncio.gather(
        *(
            create_donation(admin, **{"donorName": None} | choose_fields(generator, campaign_ids))
            for _ in range(20)
        )
    )

    await assert_totals_equal_sums(context)
