"""Reads one cell as treasurers write it. What is ambiguous is an error, never a guess."""

import re
import unicodedata
from decimal import Decimal

from nyas.core.fields import MAX_AMOUNT_PAISE
from nyas.donations.models import DonationType, PaymentMethod
from nyas.imports.schemas import RowIssueCode

INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# The apostrophe with which a CSV export keeps a spreadsheet from reading text as a formula.
FORMULA_ESCAPE = re.compile(r"^'(?=[=+\-@])")
PUNCTUATION = re.compile(r"[\s!-/:-@\[-`{-~₹’–—।]+")
BLANK_MARK = re.compile(r"[-–—.]*|n[./]?a\.?|nil|none|null|not available", re.IGNORECASE)
DITTO_MARK = re.compile(r"""["”〃]|''|,,|-\s?do\s?-|ditto|same as above""", re.IGNORECASE)
# What a spreadsheet leaves of a failed formula, or of a script that the encoding lacks.
UNREADABLE_TEXT = re.compile(r"\?\?|\ufffd|à[¤-²]|^#[A-Z/0]+[!?]$|^#N/A$|^##+$|^\d\.\d+E\+\d+$")

CURRENCY = r"(?:₹|rs\.?|inr|rupees|रु\.?|रू\.?)"
AMOUNT = re.compile(
    rf"(?P<sign>[-−(])?\s*{CURRENCY}?\s*(?P<inner_sign>[-−(])?\s*\+?"
    r"(?P<rupees>\d{1,15}|[^\D0]\d{0,2}(?:[, ]\d{2,3}){0,5}[, ]\d{3})(?:\.(?P<paise>\d\d?))?"
    rf"\s*(?:/[-=]?)?\s*{CURRENCY}?(?(sign)\)?|(?(inner_sign)\)?))",
    re.IGNORECASE,
)

WORDS_BY_METHOD = {
    PaymentMethod.CASH: "cash|nakad|nagad|rokad|नकद|नगद|रोख",
    PaymentMethod.UPI: "upi|g ?pay|google ?pay|phone ?pe|phone ?pay|paytm|bhim|amazon ?pay|qr"
    "|यूपीआई",
    PaymentMethod.CHEQUE: "cheque|chq|cheq|check|dd|d d|draft|चेक|धनादेश",
    PaymentMethod.BANK: "bank|neft|rtgs|imps|ecs|nach|wire|transfer|net ?banking|बैंक",
    PaymentMethod.ONLINE: "online|card|pos|razorpay|gateway|website|ऑनलाइन",
}
METHOD_PATTERNS = {
    method: re.compile(rf"(?:^| )(?:{words})(?= |$)") for method, words in WORDS_BY_METHOD.items()
}
DONATION_TYPES_BY_NAME = {
    "general": DonationType.GENERAL,
    "others": DonationType.GENERAL,
    "corpus": DonationType.CORPUS,
    "specific grant": DonationType.SPECIFIC_GRANT,
}


class CellError(Exception):
    def __init__(self, code: RowIssueCode, expectation: str) -> None:
        super().__init__(expectation)
        self.code = code


def clean_cell(cell: str) -> str:
    """Return the visible text of `cell`, or "" for a mark such as "-" or "N/A"."""
    text = FORMULA_ESCAPE.sub("", INVISIBLE_CHARACTERS.sub("", cell).strip())
    return "" if BLANK_MARK.fullmatch(text) else text


def fold_text(text: str) -> str:
    """Return the words of `text` without case or punctuation, for comparison."""
    return PUNCTUATION.sub(" ", unicodedata.normalize("NFKC", text).casefold()).strip()


def check_text(text: str) -> None:
    if DITTO_MARK.fullmatch(text):
        raise CellError(RowIssueCode.DITTO_MARK, "expected the value, not a ditto mark")
    if UNREADABLE_TEXT.search(text):
        expectation = "the spreadsheet lost the value; check the cell and save as XLSX"
        raise CellError(RowIssueCode.UNREADABLE_TEXT, expectation)


def parse_amount(text: str) -> int:
    """Return the paise of a rupee amount such as "Rs. 1,00,001/-"."""
    match = AMOUNT.fullmatch(" ".join(text.split()))
    if match is None:
        expectation = "expected rupees with at most 2 decimals after a point, such as 1,100.50"
        raise CellError(RowIssueCode.INVALID_AMOUNT, expectation)
    rupees = re.sub("[, ]", "", match["rupees"])
    amount = int(Decimal(f"{rupees}.{match['paise'] or 0}") * 100)
    if amount == 0 or match["sign"] or match["inner_sign"]:
        raise CellError(RowIssueCode.AMOUNT_NOT_POSITIVE, "expected an amount above 0")
    return amount


def parse_donation_amount(text: str) -> int:
    amount = parse_amount(text)
    if amount > MAX_AMOUNT_PAISE:
        expectation = f"expected at most {MAX_AMOUNT_PAISE // 100} rupees"
        raise CellError(RowIssueCode.AMOUNT_TOO_LARGE, expectation)
    return amount


def parse_method(text: str) -> PaymentMethod:
    """Return the method that `text` names. "Bank" and "online" yield to a more exact word."""
    words = fold_text(text)
    methods = [method for method, pattern in METHOD_PATTERNS.items() if pattern.search(words)]
    exact_methods = set(methods) - {PaymentMethod.BANK, PaymentMethod.ONLINE}
    is_partly_cash = PaymentMethod.CASH in methods and len(methods) > 1
    if not methods or len(exact_methods) > 1 or is_partly_cash:
        raise CellError(RowIssueCode.UNKNOWN_METHOD, f"expected one of {', '.join(PaymentMethod)}")
    return methods[0]


def parse_donation_type(text: str) -> DonationType:
    donation_type = DONATION_TYPES_BY_NAME.get(fold_text(text))
    if donation_type is None:
        expectation = f"expected one of {', '.join(DONATION_TYPES_BY_NAME)}"
        raise CellError(RowIssueCode.INVALID_VALUE, expectation)
    return donation_type


def check_currency(text: str) -> None:
    if not re.fullmatch(CURRENCY, text, re.IGNORECASE):
        raise CellError(RowIssueCode.INVALID_VALUE, "expected INR")
