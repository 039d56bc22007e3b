from datetime import date

from nyas.events.holiday_calendar import list_holidays
from nyas.events.schemas import HolidayQuery
from tests.support.api import get_json


async def list_holiday_names(client, day, **params):
    params |= {"dateFrom": day, "dateTo": day}
    page = get_json(await client.get("/events/holidays", params=params))
    return [holiday["name"] for holiday in page["items"]]


async def test_public_holiday_is_listed(editor):
    assert await list_holiday_names(editor, "2027-01-26") == ["Republic Day"]


async def test_festivals_on_one_day_are_listed_separately(editor):
    assert await list_holiday_names(editor, "2027-01-14") == ["Magh Bihu", "Makar Sankranti"]


async def test_names_are_available_in_hindi(editor):
    assert await list_holiday_names(editor, "2027-01-26", language="hi") == ["गणतंत्र दिवस"]


def test_subdivision_adds_the_holidays_of_its_state():
    query = HolidayQuery(date_from=date(2027, 5, 1), date_to=date(2027, 5, 1))

    assert list_holidays(query, None) == []
    assert [holiday.name for holiday in list_holidays(query, "MH")] == ["Maharashtra Day"]
