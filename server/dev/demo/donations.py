from datetime import timedelta

from dev.demo.context import HINDI_NAMES, Demo

CAMPAIGN_TARGETS = {
    "Gaushala": 15_00_000,
    "Winter blankets": 2_00_000,
    "Temple roof": 50_00_000,
    "Annadanam": 10_00_000,
}
RUPEE_AMOUNTS = (101, 251, 501, 501, 1100, 1100, 2100, 2500, 5001, 11000, 21000, 51000)
METHODS = ("upi", "upi", "upi", "cash", "cash", "bank", "cheque", "online")
CITIES = ("Pune 411004", "Nashik 422001", "Anand 388001", "Indore 452001", "Mumbai 400028")


async def create_demo_data(demo: Demo) -> None:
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
        await demo.post(
            "/donations",
            **demo.random.choice(donors),
            amount=demo.random.choice(RUPEE_AMOUNTS) * 100,
            method=method,
            campaignId=demo.random.choice(campaign_ids),
            paymentReference=None
            if method == "cash"
            else str(demo.random.randrange(10**11, 10**12)),
        )
