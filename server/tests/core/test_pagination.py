import base64

import pytest

from tests.support.api import get_field_errors, get_json
from tests.support.donations import create_donation


async def test_pages_hold_every_row_once_in_order(admin):
    for amount in range(1, 6):
        await create_donation(admin, amount=amount)
    amounts, params = [], {"limit": 2}

    while True:
        page = get_json(await admin.get("/donations", params=params))
        amounts += [donation["amount"] for donation in page["items"]]
        if page["nextCursor"] is None:
            break
        params["cursor"] = page["nextCursor"]

    assert amounts == [5, 4, 3, 2, 1]


@pytest.mark.parametrize(
    "content", [b"", b"7", b'["2027-01-01"]', b'["x", 1]', b'["2027-01-01", 99999999999999999999]']
)
async def test_malformed_cursor_is_refused(admin, content):
    cursor = base64.urlsafe_b64encode(content).decode()

    response = await admin.get("/donations", params={"cursor": cursor})

    assert response.status_code == 422


async def test_limit_over_5000_is_refused(admin):
    response = await admin.get("/donations", params={"limit": 5001})

    assert get_field_errors(response) == {"limit": "less_than_equal"}
