import calendar
import datetime as dt
import re

from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from nyas.core.fields import MAX_AMOUNT_PAISE, MAX_YEAR, MIN_YEAR, Date, Instant, Paise, Phone

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=300)

validate_phone = TypeAdapter(Phone).validate_python
validate_date = TypeAdapter(Date).validate_python
validate_instant = TypeAdapter(Instant).validate_python
validate_amount = TypeAdapter(Paise).validate_python

DEVANAGARI_DIGITS = str.maketrans("0123456789", "०१२३४५६७८९")
mobile_numbers = st.integers(6_000_000_000, 9_999_999_999).map(str)
phone_like_texts = st.text("0123456789+-() ०९x#;", max_size=30) | st.text(max_size=40)
offsets = st.integers(-1439, 1439).map(lambda minutes: dt.timezone(dt.timedelta(minutes=minutes)))


def is_accepted(validate, value):
    try:
        validate(value)
    except ValidationError:
        return False
    return True


@seeded
@given(
    number=mobile_numbers,
    prefix=st.sampled_from(["", "0", "+91", "+91 ", "+91-", "0091 "]),
    separator=st.sampled_from(["", " ", "-"]),
    split_index=st.integers(1, 9),
)
def test_mobile_number_is_stored_alike_however_it_is_typed(number, prefix, separator, split_index):
    typed = f"{prefix}{number[:split_index]}{separator}{number[split_index:]}"

    assert validate_phone(typed) == f"+91{number}"


@seeded
@given(number=mobile_numbers)
def test_mobile_number_may_have_devanagari_digits(number):
    assert validate_phone(number.translate(DEVANAGARI_DIGITS)) == f"+91{number}"


@seeded
@given(typed=phone_like_texts)
def test_any_text_is_refused_or_becomes_a_phone_number_that_saves_unchanged(typed):
    if is_accepted(validate_phone, typed):
        phone = validate_phone(typed)
        assert re.fullmatch(r"\+\d{4,20}", phone)
        assert validate_phone(phone) == phone


@seeded
@given(day=st.dates())
def test_date_is_accepted_exactly_in_the_supported_years(day):
    assert is_accepted(validate_date, day.isoformat()) == (MIN_YEAR <= day.year <= MAX_YEAR)


@seeded
@given(year=st.integers(MIN_YEAR, MAX_YEAR), month=st.integers(0, 13), day=st.integers(0, 32))
def test_date_is_accepted_exactly_if_the_calendar_has_it(year, month, day):
    text = f"{year}-{month:02}-{day:02}"

    assert is_accepted(validate_date, text) == (
        1 <= month <= 12 and 1 <= day <= calendar.monthrange(year, month)[1]
    )


@seeded
@given(value=st.integers(0, 50_000).map(lambda day_count: day_count * 86_400))
def test_number_is_not_read_as_a_date(value):
    assert not is_accepted(validate_date, value)
    assert not is_accepted(validate_date, str(value))
    assert not is_accepted(validate_instant, value)


@seeded
@given(instant=st.datetimes(timezones=offsets).filter(lambda it: MIN_YEAR <= it.year <= MAX_YEAR))
def test_instant_keeps_its_moment_at_any_offset(instant):
    assert validate_instant(instant.isoformat()) == instant


@seeded
@given(instant=st.datetimes())
def test_instant_without_an_offset_is_refused(instant):
    assert not is_accepted(validate_instant, instant.isoformat())


@seeded
@given(amount=st.integers(-10, 10) | st.integers(MAX_AMOUNT_PAISE - 10) | st.integers())
def test_amount_is_accepted_exactly_from_one_paisa_to_the_maximum(amount):
    assert is_accepted(validate_amount, amount) == (1 <= amount <= MAX_AMOUNT_PAISE)


@seeded
@given(amount=st.floats() | st.booleans() | st.integers(1, 1000).map(str))
def test_amount_that_is_no_integer_is_refused(amount):
    assert not is_accepted(validate_amount, amount)
