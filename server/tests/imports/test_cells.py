from datetime import date, datetime

import pytest

from nyas.imports.cells import CellError, parse_donation_amount, parse_method
from nyas.imports.dates import parse_date

NOW = datetime.fromisoformat("2027-01-10T09:30:00+05:30")


def get_error_code(parse, *arguments):
    with pytest.raises(CellError) as caught:
        parse(*arguments)
    return caught.value.code


@pytest.mark.parametrize(
    ("text", "expected_paise"),
    [
        ("5001", 5001_00),
        ("5,001/-", 5001_00),
        ("Rs. 1,00,001", 1_00_001_00),
        ("Rs.501", 501_00),
        ("100,001.00", 1_00_001_00),
        ("₹ 1,100.5", 1100_50),
        ("1\u00a0100.50 INR", 1100_50),
        ("५०१", 501_00),
        ("10,00,00,000", 10**10),
    ],
)
def test_amount_is_read_in_paise(text, expected_paise):
    assert parse_donation_amount(text) == expected_paise


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("1.100,50", "invalid_amount"),
        ("1100,50", "invalid_amount"),
        ("1.234", "invalid_amount"),
        ("11.000", "invalid_amount"),
        ("1.100", "invalid_amount"),
        ("$500", "invalid_amount"),
        ("1.5 lakh", "invalid_amount"),
        ("500-", "invalid_amount"),
        ("-500", "amount_not_positive"),
        ("(500)", "amount_not_positive"),
        ("₹ -500", "amount_not_positive"),
        ("0", "amount_not_positive"),
        ("10,00,00,000.01", "amount_too_large"),
    ],
)
def test_doubtful_amount_is_refused(text, expected_code):
    assert get_error_code(parse_donation_amount, text) == expected_code


@pytest.mark.parametrize(
    "text",
    [
        "2026-04-05",
        "05/04/2026",
        "5-4-26",
        "5.4.2026",
        "5 Apr 2026",
        "05-APR-26",
        "5th April, 2026",
        "Sunday, April 5, 2026",
        "५ अप्रैल २०२६",
        "05/04/2026 6:30 PM",
        "2026-04-04T18:30:00Z",
    ],
)
def test_date_spelling_gives_the_same_day(text):
    assert parse_date(text, NOW) == date(2026, 4, 5)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("31/02/2026", "invalid_date"),
        ("5 April", "invalid_date"),
        ("46117", "invalid_date"),
        ("26-05-13", "invalid_date"),
        ("05/04/0226", "invalid_date"),
        ("05/13/2026", "date_month_first"),
        ("11/01/2027", "date_in_future"),
    ],
)
def test_doubtful_date_is_refused(text, expected_code):
    assert get_error_code(parse_date, text, NOW) == expected_code


@pytest.mark.parametrize(
    ("text", "expected_method"),
    [
        ("CASH", "cash"),
        ("नकद", "cash"),
        ("GPay", "upi"),
        ("Online (PhonePe)", "upi"),
        ("Chq. 004512", "cheque"),
        ("Bank draft", "cheque"),
        ("NEFT/RTGS", "bank"),
        ("Credit card", "online"),
    ],
)
def test_method_is_read_from_its_usual_names(text, expected_method):
    assert parse_method(text) == expected_method


@pytest.mark.parametrize("text", ["In kind", "Cash/Cheque", "Cash + online", "Cashew"])
def test_doubtful_method_is_refused(text):
    assert get_error_code(parse_method, text) == "unknown_method"
