"""Amounts, dates and addresses as the trust's documents print them."""

from datetime import date
from decimal import Decimal

from babel import dates, numbers
from num2words import num2words

LOCALE = "en_IN"
CRORE = 10**7


def format_amount(paise: int) -> str:
    return numbers.format_currency(Decimal(paise) / 100, "INR", locale=LOCALE)


def format_amount_in_words(paise: int) -> str:
    rupees, remaining_paise = divmod(paise, 100)
    parts = []
    if rupees:
        parts.append(f"Rupees {_format_number_in_words(rupees)}")
    if remaining_paise:
        parts.append(f"{_format_number_in_words(remaining_paise)} Paise")
    return f"{' and '.join(parts)} Only"


def format_date(day: date) -> str:
    return dates.format_date(day, "d MMMM y", locale=LOCALE)


def format_address(address: str | None) -> str | None:
    """Join the lines of `address` with commas."""
    lines = (line.strip(" ,\t") for line in (address or "").splitlines())
    return ", ".join(line for line in lines if line) or None


def _format_number_in_words(number: int) -> str:
    # num2words stops below 1,000 crore, which a year's total can pass.
    crores, remainder = divmod(number, CRORE)
    if crores:
        remainder_words = f" {_format_number_in_words(remainder)}" if remainder else ""
        return f"{_format_number_in_words(crores)} Crore{remainder_words}"
    words: str = num2words(number, lang=LOCALE)
    return words.replace(",", "").replace(" and ", " ").title()
