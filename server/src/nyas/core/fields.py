"""Validated field types that several features accept."""

import datetime as dt
import re
import unicodedata
from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

MAX_AMOUNT_PAISE = 10**10
MIN_YEAR, MAX_YEAR = 1900, 2200
INDIA_COUNTRY_CODE = 91
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def normalize_line(value: str) -> str:
    return unicodedata.normalize("NFC", " ".join(value.split()))


def normalize_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "Not a valid e-mail address") from error


def normalize_phone(value: str) -> str:
    """Return `value` in E.164 form. A number without a country code is read as Indian."""
    error = PydanticCustomError("invalid_phone", "Not a valid phone number")
    try:
        number = phonenumbers.parse(value, "IN")
    except phonenumbers.NumberParseException as cause:
        raise error from cause
    if (
        phonenumbers.is_possible_number_with_reason(number)
        != phonenumbers.ValidationResult.IS_POSSIBLE
    ):
        raise error
    # No Indian number starts with 0, and saving one again would strip that digit.
    if number.italian_leading_zero and number.country_code == INDIA_COUNTRY_CODE:
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def refuse_timestamp(value: object) -> object:
    """Pydantic would read a number, or a text of digits, as a Unix timestamp."""
    if isinstance(value, dt.date) or (isinstance(value, str) and ISO_DATE_PATTERN.match(value)):
        return value
    raise PydanticCustomError("date_parsing", "Must start with a date as YYYY-MM-DD")


def check_year(value: dt.date) -> dt.date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError("year_out_of_range", "The year must be from 1900 to 2200")
    return value


# Wraps an optional field, so that an empty form field means null.
BlankAsNone = BeforeValidator(convert_blank_to_none)

# Trimmed, and without control characters other than tab and line breaks. PostgreSQL cannot store
# NUL. Each field adds its own length limits.
Text = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x08\x0b\x0c\x0e-\x1f]*$")
]
SingleLine = AfterValidator(normalize_line)

Name = Annotated[Text, Field(min_length=1, max_length=120), SingleLine]
Title = Annotated[Text, Field(min_length=1, max_length=200), SingleLine]
Reason = Annotated[Text, Field(min_length=1, max_length=300)]
Address = Annotated[Text, Field(min_length=1, max_length=300)]
Email = Annotated[Text, Field(max_length=254), AfterValidator(normalize_email)]
Phone = Annotated[Text, Field(max_length=30), AfterValidator(normalize_phone)]
Search = Annotated[Text, Field(max_length=120), SingleLine]

OptionalAddress = Annotated[Address | None, BlankAsNone]
OptionalEmail = Annotated[Email | None, BlankAsNone]
OptionalPhone = Annotated[Phone | None, BlankAsNone]

Paise = Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT_PAISE)]
Date = Annotated[dt.date, BeforeValidator(refuse_timestamp), AfterValidator(check_year)]
Instant = Annotated[AwareDatetime, BeforeValidator(refuse_timestamp), AfterValidator(check_year)]
