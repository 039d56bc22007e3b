from datetime import timedelta

from dev.demo.context import HINDI_NAMES, Demo

CAMPAIGN_TARGETS = {
    "Gaushala": 15_00_000,
    "Winter blankets": 1_00_000,
    "Temple roof": 50_00_000,
    "Annadanam": 10_00_000,
}
RUPEE_AMOUNTS = (101, 251, 501, 501, 1100, 1100, 2100, 2500, 5001, 11000, 21000, 51000)
METHODS = ("upi", "upi", "upi", "cash", "cash", "bank", "cheque", "online")
CITIES = ("Pune 411004", "Nashik 422001", "Anand 388001", "Indore 452001", "Mumbai 400028")
RECEIPT_DAY_COUNT = 120


async def create_demo_data(demo: Demo) -> None:
    await _set_trust_details(demo)
    campaign_ids = [None]
    for index, (title, rupees) in enumerate(CAMPAIGN_TARGETS.items()):
        demo.set_age(timedelta(days=600 - index))
        campaign_ids.append((await demo.post("/campaigns", title=title, target=rupees * 100))["id"])

    donors = [{"donorName": name, "donorAddress": "मंदिर मार्ग, नाशिक"} for name in HINDI_NAMES]
    for index, person in enumerate(demo.create_people(36)):
        donor = {f"donor{field.title()}": value for field, value in person.items()}
        if index % 6:
            initial = person["name"].split()[1][0]
            donor["donorTaxId"] = f"AAAP{initial}{1000 + index}A"
            donor["donorAddress"] = f"{index + 3} Station Road, {demo.random.choice(CITIES)}"
        donors.append(donor)

    day_offsets = [*range(560, 10, -5), *(offset for offset in range(10, -1, -1) for _ in range(4))]
    for day_offset in day_offsets:
        demo.set_age(timedelta(days=day_offset))
        method = demo.random.choice(METHODS)
        is_before_nyas = day_offset > RECEIPT_DAY_COUNT
        donation = await demo.post(
            "/donations",
            paperReceiptNo=f"B-{1000 - day_offset}" if is_before_nyas else None,
            **demo.random.choice(donors),
            amount=demo.random.choice(RUPEE_AMOUNTS) * 100,
            method=method,
            campaignId=demo.random.choice(campaign_ids),
            paymentReference=None
            if method == "cash"
            else str(demo.random.randrange(10**11, 10**12)),
        )
        if not is_before_nyas and demo.random.random() < 0.85:
            await demo.post(f"/donations/{donation['id']}/receipt")

    await _create_special_entries(demo, winter_campaign_id=campaign_ids[2])


async def _set_trust_details(demo: Demo) -> None:
    demo.set_age(timedelta(days=600))
    year = demo.now.year
    await demo.send(
        "PATCH",
        "/settings/receipt",
        trustName="Shri Ram Seva Trust",
        regNumber="E-1234 (Nashik)",
        address="14 Mandir Marg, Nashik 422001",
        pan="AAATS1234A",
        approvals=[
            {
                "number": f"AAATS1234AF{year - 3}1",
                "issueDate": f"{year - 3}-03-20",
                "validFrom": f"{year - 3}-04-01",
                "validTo": f"{year + 2}-03-31",
            }
        ],
    )


async def _create_special_entries(demo: Demo, winter_campaign_id: str | None) -> None:
    """Add a donation box, a likely duplicate donor, and a voided and re-entered donation."""
    demo.set_age(timedelta(days=1))
    await demo.post("/donations", isDonationBox=True, amount=18_640_00, method="cash")
    phone = "+919822012345"
    await demo.post(
        "/donations", donorName="Shri R. Joshi", donorPhone=phone, amount=1100_00, method="cash"
    )
    donation = {
        "donorName": "Ramesh Joshi",
        "donorPhone": phone,
        "donorEmail": "ramesh.joshi@example.org",
        "donorAddress": "22 Prabhat Road, Pune 411004",
        "donorTaxId": "AAAPJ4321K",
        "method": "cheque",
        "paymentReference": "004512",
        "campaignId": winter_campaign_id,
    }
    mistake = await demo.post("/donations", **donation, amount=10_100_00)
    await demo.post(f"/donations/{mistake['id']}/receipt")
    correction = await demo.post(
        f"/donations/{mistake['id']}/reenter",
        **donation,
        amount=1_01_000_00,
        voidReason="Amount entered wrongly",
    )
    await demo.post(f"/donations/{correction['id']}/receipt")
