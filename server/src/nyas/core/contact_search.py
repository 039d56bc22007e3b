"""A search field that also finds a phone number, however it is typed."""

import re
from typing import Annotated

from pydantic import AfterValidator

from nyas.core.fields import Search

MIN_PHONE_DIGITS = 5


def normalize_phone_search(search: str) -> str:
    """Reduce "098200 00000" to "9820000000", which occurs in the stored E.164 number."""
    digits = re.sub(r"[\s()+-]", "", search).lstrip("0")
    return digits if digits.isdecimal() and len(digits) >= MIN_PHONE_DIGITS else search


ContactSearch = Annotated[Search, AfterValidator(normalize_phone_search)]
