"""Reads the dates of a ledger. A date in digits has its day first, or a four-digit year first."""

import re
from datetime import date, datetime

from babel.dates import get_month_names

from nyas.core.fields import MIN_YEAR
from nyas.imports.cells import CellError
from nyas.imports.schemas import RowIssueCode

# A two-digit year further back than this suggests another order, such as 26-05-13.
MAX_SHORT_YEAR_AGE = 10

MONTHS_BY_NAME = {"sept": 9} | {
    name.casefold(): month
    for names in (
        get_month_names("wide", locale="en"),
        get_month_names("abbreviated", locale="en"),
        get_month_names("wide", locale="hi"),
    )
    for month, name in names.items()
}

DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th)?"
MONTH_NAME = "|".join(MONTHS_BY_NAME)
MONTH = rf"(?P<month>\d\d?|{MONTH_NAME})"
YEAR = r"'?(?P<year>\d{4}|\d\d)"
SEPARATOR = r"[-–/., ]{1,3}"
WEEKDAY = r"(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?"
TIME = r"(?:,?[ t]\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:am|pm)?(?: ist)?)?"
DATE_PATTERNS = [
    re.compile(WEEKDAY + pattern + TIME)
    for pattern in (
        DAY + SEPARATOR + MONTH + SEPARATOR + YEAR,
        r"(?P<year>\d{4})" + SEPARATOR + MONTH + SEPARATOR + DAY,
        rf"(?P<month>{MONTH_NAME})" + SEPARATOR + DAY + SEPARATOR + YEAR,
        DAY + rf"(?P<month>{MONTH_NAME})" + YEAR,
    )
]
ISO_DATE = re.compile(r"\d{4}-\d\d-\d\d")
ISO_INSTANT = re.compile(r"\d{4}-\d\d-\d\d[T ][\d:.]+(?:Z|[+-]\d\d:?\d\d)")


def _match_date(text: str) -> re.Match[str] | None:
    text = " ".join(text.casefold().split())
    return next(filter(None, (pattern.fullmatch(text) for pattern in DATE_PATTERNS)), None)


def has_date_format(text: str) -> bool:
    return bool(_match_date(text) or ISO_INSTANT.fullmatch(text.strip()))


def parse_date(text: str, now: datetime) -> date:
    try:
        if ISO_INSTANT.fullmatch(text):
            parsed_date = datetime.fromisoformat(text).astimezone(now.tzinfo).date()
        else:
            parsed_date = _parse_calendar_date(text, now.year)
    except (ValueError, OverflowError) as error:
        raise CellError(RowIssueCode.INVALID_DATE, "no such date exists") from error
    if parsed_date.year < MIN_YEAR:
        raise CellError(RowIssueCode.INVALID_DATE, f"expected a year from {MIN_YEAR}")
    if parsed_date > now.date():
        raise CellError(RowIssueCode.DATE_IN_FUTURE, f"{parsed_date} is after today, {now.date()}")
    return parsed_date


def _parse_calendar_date(text: str, current_year: int) -> date:
    match = _match_date(text)
    if match is None:
        raise CellError(RowIssueCode.INVALID_DATE, "expected day/month/year, such as 13/05/2026")
    day, year = int(match["day"]), int(match["year"])
    month = MONTHS_BY_NAME.get(match["month"]) or int(match["month"])
    if day <= 12 < month <= 31:
        raise CellError(RowIssueCode.DATE_MONTH_FIRST, "expected the day before the month")
    if len(match["year"]) == 2:
        year += 2000
        if year < current_year - MAX_SHORT_YEAR_AGE:
            raise CellError(RowIssueCode.INVALID_DATE, "expected a year of four digits")
    return date(year, month, day)


def find_swapped_dates(texts: set[str]) -> set[str]:
    """Return the date cells of a workbook's column whose day and month a spreadsheet swapped.

    A spreadsheet set to month-first stores a typed 05/04/2026 as 4 May, and leaves 13/05/2026 as
    text. The sign is a column whose date cells all have a day up to 12, and whose text none.
    """
    date_cells = set(filter(ISO_DATE.fullmatch, texts))
    typed_days = [int(match["day"]) for match in map(_match_date, texts - date_cells) if match]
    if not typed_days or min(typed_days) <= 12 or any(int(text[8:]) > 12 for text in date_cells):
        return set()
    return {text for text in date_cells if text[5:7] != text[8:]}
