"""A search field that also finds a phone number, however it is typed."""

import re
from typing import Annotated

from pydantic import AfterValidator
from sqlalchemy import ColumnElement, SQLColumnExpression, or_

from nyas.core.fields import Search
from nyas.core.search import match_text

MIN_PHONE_DIGITS = 5


def normalize_phone_search(search: str) -> str:
    """Reduce "098200 00000" to "9820000000", which occurs in the stored E.164 number."""
    digits = re.sub(r"[\s()+-]", "", search).lstrip("0")
    return digits if digits.isdecimal() and len(digits) >= MIN_PHONE_DIGITS else search


def match_text_or_phone(
    search: str, *columns: SQLColumnExpression[str | None], phone: SQLColumnExpression[str | None]
) -> ColumnElement[bool]:
    """Match a plain `Search` in `columns` of free text, where "10-01-2027" must stay as typed."""
    return or_(match_text(search, *columns), match_text(normalize_phone_search(search), phone))


ContactSearch = Annotated[Search, AfterValidator(normalize_phone_search)]
