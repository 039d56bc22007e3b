from datetime import timedelta

from dev.demo.context import Demo
from nyas import tax

FIRST_PAPER_NUMBER = 301


async def create_demo_data(demo: Demo) -> None:
    """Import the paper register of last tax year's Ram Navami."""
    first_date, _ = tax.get_tax_year_range(tax.get_tax_year(demo.now.date()) - 1)
    lines = ["Date,Name of Donor,Amt (Rs.),Mode,Purpose,Mobile,Rcpt No"]
    for index, person in enumerate(demo.create_people(24)):
        day = first_date + timedelta(days=4 + index * 3)
        rupees = demo.random.choice((1100, 2100, 5001, 11000, 21000))
        method = "Cash" if rupees < 5000 else demo.random.choice(("GPay", "Chq", "NEFT"))
        lines.append(
            f"{day:%d/%m/%Y},{person['name']},{rupees}/-,{method},Annadanam,{person['phone']},"
            f"A-{FIRST_PAPER_NUMBER + index}"
        )
    demo.set_age(timedelta(days=100))
    file = ("Ram Navami register.csv", "\n".join(lines).encode())
    response = await demo.client.post("/donations/import", files={"file": file})
    if errors := response.raise_for_status().json()["errors"]:
        raise RuntimeError(f"The demo ledger has errors: {errors}")
