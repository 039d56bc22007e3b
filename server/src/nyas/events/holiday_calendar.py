from functools import lru_cache

import holidays

from nyas.events.schemas import HolidayLanguage, HolidayQuery, HolidayRead

LOCALES: dict[HolidayLanguage, str] = {"en": "en_IN", "hi": "hi"}
# Many festivals, such as Makar Sankranti, are optional holidays.
CATEGORIES = (holidays.PUBLIC, holidays.OPTIONAL)


def list_holidays(query: HolidayQuery, subdivision: str | None) -> list[HolidayRead]:
    return [
        holiday
        for year in range(query.date_from.year, query.date_to.year + 1)
        for holiday in _list_year_holidays(year, subdivision, query.language)
        if query.date_from <= holiday.date <= query.date_to
    ]


@lru_cache(maxsize=32)
def _list_year_holidays(
    year: int, subdivision: str | None, language: HolidayLanguage
) -> list[HolidayRead]:
    calendar = holidays.country_holidays(
        "IN", subdiv=subdivision, years=year, categories=CATEGORIES, language=LOCALES[language]
    )
    return [
        HolidayRead(date=day, name=name)
        for day in sorted(calendar)
        for name in calendar.get_list(day)
    ]
