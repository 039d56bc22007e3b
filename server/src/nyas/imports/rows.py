"""Reads the rows under a header as donations, and collects what is wrong with them."""

import datetime as dt
import re
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache, partial
from typing import Annotated, TypeVar

from pydantic import AfterValidator, TypeAdapter, ValidationError

from nyas.core.fields import Address, Email, Name, Phone
from nyas.donations.models import DonationType, PaymentMethod
from nyas.donations.schemas import Reference
from nyas.donors.matching import DonorDetails
from nyas.donors.models import TaxIdType
from nyas.donors.tax_ids import normalize_tax_id
from nyas.imports import cells
from nyas.imports.cells import CellError, clean_cell, fold_text
from nyas.imports.dates import find_swapped_dates, has_date_format, parse_date
from nyas.imports.schemas import ColumnMapping, LedgerField, RowIssue, RowIssueCode

ValueT = TypeVar("ValueT")

MAX_QUOTED_LENGTH = 80
TOTAL_LABEL = re.compile(r"(?:grand |sub ?)?totals?|sum|कुल(?: योग)?|योग|एकूण")
CARRIED_LABEL = re.compile(r"(?:balance )?(?:[bc] f|(?:brought|carried) forward)")
DONATION_BOX_NAME = re.compile(
    r"(?:donation box|cash box|hundi|daa?n ?(?:peti|patra)|दान ?(?:पेटी|पात्र))(?: collection)?"
)
VOID_STATUS = re.compile(r"\b(?:void|voided|cancell?ed|bounced|returned|refunded|failed)\b")
CODES_BY_VALIDATION_ERROR = {
    "string_too_long": RowIssueCode.TOO_LONG,
    "aadhaar_not_stored": RowIssueCode.AADHAAR_NOT_STORED,
}

Pan = Annotated[str, AfterValidator(lambda value: normalize_tax_id(value, TaxIdType.PAN))]
TEXT_TYPES: dict[LedgerField, TypeAdapter[str | None]] = {
    LedgerField.DONOR_NAME: TypeAdapter(Name),
    LedgerField.DONOR_EMAIL: TypeAdapter(Email),
    LedgerField.DONOR_PHONE: TypeAdapter(Phone),
    LedgerField.DONOR_ADDRESS: TypeAdapter(Address),
    LedgerField.DONOR_TAX_ID: TypeAdapter(Pan),
    LedgerField.CAMPAIGN: TypeAdapter(Name),
    LedgerField.PAPER_RECEIPT_NO: TypeAdapter(Reference),
    LedgerField.PAYMENT_REFERENCE: TypeAdapter(Reference),
}


@dataclass(frozen=True, slots=True)
class LedgerRow:
    row_number: int
    date: dt.date
    amount: int
    method: PaymentMethod
    donation_type: DonationType
    # None for a donation-box collection.
    donor: DonorDetails | None
    campaign_title: str | None
    paper_receipt_no: str | None
    payment_reference: str | None


class RowReader:
    def __init__(
        self,
        *,
        header: list[str],
        mapping: ColumnMapping,
        default_method: PaymentMethod | None,
        now: dt.datetime,
    ) -> None:
        self.rows: list[LedgerRow] = []
        self.errors: list[RowIssue] = []
        self.warnings: list[RowIssue] = []
        self._header = header
        self._mapping = mapping
        self._default_method = default_method
        self._required_fields = [LedgerField.DATE, LedgerField.DONOR_NAME, LedgerField.AMOUNT]
        if default_method is None:
            self._required_fields.append(LedgerField.METHOD)
        self._swapped_dates: set[str] = set()
        self._total_amount = 0
        self._subtotal_amount = 0
        # A ledger repeats its dates, methods and donors, so each distinct text is parsed once.
        self._parse_date = cache(partial(parse_date, now=now))
        self._parse_method = cache(cells.parse_method)
        self._parse_text = cache(_parse_text)

    def read_rows(self, rows: list[list[str]], *, first_row_number: int, is_workbook: bool) -> None:
        for field in self._required_fields:
            if field not in self._mapping:
                error = CellError(RowIssueCode.MISSING_COLUMN, "name its column in columnMapping")
                self._add_error(max(first_row_number - 1, 1), field, "", error)
        if self.errors:
            return
        if is_workbook:
            date_index = self._mapping[LedgerField.DATE]
            self._swapped_dates = find_swapped_dates({row[date_index] for row in rows})
        for row_number, row in enumerate(rows, first_row_number):
            if row != self._header:
                self._read_row(row_number, row)

    def _read_row(self, row_number: int, row: list[str]) -> None:
        texts = {
            field: text
            for field, index in self._mapping.items()
            if index < len(row) and (text := clean_cell(row[index]))
        }
        has_date = has_date_format(texts.get(LedgerField.DATE, ""))
        if not texts:
            return
        if self._is_total_row(row, texts, has_date):
            self._check_total(row_number, texts.get(LedgerField.AMOUNT, ""))
        elif len(texts) == 1 and not has_date and LedgerField.AMOUNT not in texts:
            [text] = texts.values()
            self._add_warning(row_number, RowIssueCode.NOT_A_DONATION, text, "no date or amount")
        elif VOID_STATUS.search(status := texts.get(LedgerField.STATUS, "").casefold()):
            self._add_warning(row_number, RowIssueCode.MARKED_VOID, status, "marked as void")
        elif self._header and any(map(str.strip, row[len(self._header) :])):
            expectation = f"expected {len(self._header)} cells; quote a value that has a comma"
            error = CellError(RowIssueCode.TOO_MANY_CELLS, expectation)
            self._add_error(row_number, None, "", error)
        else:
            self._read_donation(row_number, texts)

    def _is_total_row(self, row: list[str], texts: dict[LedgerField, str], has_date: bool) -> bool:
        if TOTAL_LABEL.fullmatch(fold_text(texts.get(LedgerField.DONOR_NAME, ""))):
            return True
        if has_date or LedgerField.METHOD in texts:
            return False
        if texts.keys() == {LedgerField.AMOUNT} and self._is_sum(texts[LedgerField.AMOUNT]):
            return True
        return any(
            CARRIED_LABEL.fullmatch(label) or any(map(TOTAL_LABEL.fullmatch, label.split()))
            for label in map(fold_text, row)
        )

    def _is_sum(self, text: str) -> bool:
        try:
            return cells.parse_amount(text) in (self._total_amount, self._subtotal_amount)
        except CellError:
            return False

    def _check_total(self, row_number: int, text: str) -> None:
        if text and not self.errors and not self._is_sum(text):
            cause = f"the rows above total {self._total_amount} paise"
            self._add_warning(row_number, RowIssueCode.TOTAL_MISMATCH, text, cause)
            self.warnings[-1].other_amount = self._total_amount
        self._subtotal_amount = 0

    def _read_donation(self, row_number: int, texts: dict[LedgerField, str]) -> None:
        def read(field: LedgerField, parse: Callable[[str], ValueT]) -> ValueT | None:
            text = texts.get(field, "")
            try:
                if not text and field in self._required_fields:
                    raise CellError(RowIssueCode.MISSING_VALUE, "a value is required")
                cells.check_text(text)
                return parse(text) if text else None
            except CellError as error:
                self._add_error(row_number, field, text, error)
                return None

        date = read(LedgerField.DATE, self._read_date)
        amount = read(LedgerField.AMOUNT, cells.parse_donation_amount)
        method = read(LedgerField.METHOD, self._parse_method) or self._default_method
        donation_type = read(LedgerField.DONATION_TYPE, cells.parse_donation_type)
        read(LedgerField.CURRENCY, cells.check_currency)
        values = {field: read(field, partial(self._parse_text, field)) for field in TEXT_TYPES}
        name = values[LedgerField.DONOR_NAME]
        if not (date and amount and method and name):
            return
        donor = DonorDetails(
            name=name,
            email=values[LedgerField.DONOR_EMAIL],
            phone=values[LedgerField.DONOR_PHONE],
            address=values[LedgerField.DONOR_ADDRESS],
            tax_id=values[LedgerField.DONOR_TAX_ID],
            tax_id_type=TaxIdType.PAN if values[LedgerField.DONOR_TAX_ID] else None,
        )
        self.rows.append(
            LedgerRow(
                row_number=row_number,
                date=date,
                amount=amount,
                method=method,
                donation_type=donation_type or DonationType.GENERAL,
                donor=None if DONATION_BOX_NAME.fullmatch(fold_text(name)) else donor,
                campaign_title=values[LedgerField.CAMPAIGN],
                paper_receipt_no=values[LedgerField.PAPER_RECEIPT_NO],
                payment_reference=values[LedgerField.PAYMENT_REFERENCE],
            )
        )
        self._total_amount += amount
        self._subtotal_amount += amount

    def _read_date(self, text: str) -> dt.date:
        if text in self._swapped_dates:
            expectation = "the column mixes text with date cells whose day and month look swapped"
            raise CellError(RowIssueCode.DATE_SWAPPED, expectation)
        return self._parse_date(text)

    def _add_error(
        self, row_number: int, field: LedgerField | None, text: str, error: CellError
    ) -> None:
        value = text[:MAX_QUOTED_LENGTH]
        subject = f"{field} {value!r}" if value else field or "row"
        self.errors.append(
            RowIssue(
                row_number=row_number,
                code=error.code,
                message=f"{subject}: {error}",
                field=field,
                value=value or None,
            )
        )

    def _add_warning(self, row_number: int, code: RowIssueCode, text: str, cause: str) -> None:
        value = text[:MAX_QUOTED_LENGTH]
        message = f"The row with {value!r} is left out: {cause}"
        self.warnings.append(
            RowIssue(row_number=row_number, code=code, message=message, value=value)
        )


def _parse_text(field: LedgerField, text: str) -> str | None:
    try:
        return TEXT_TYPES[field].validate_python(text)
    except ValidationError as error:
        detail = error.errors()[0]
        code = CODES_BY_VALIDATION_ERROR.get(detail["type"], RowIssueCode.INVALID_VALUE)
        raise CellError(code, detail["msg"]) from error
