import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, Json

from nyas.core.fields import Reason
from nyas.core.schemas import ApiModel, RequestBody
from nyas.donations.models import PaymentMethod

MAX_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 100
MAX_LISTED_ISSUES = 1000


class LedgerField(StrEnum):
    DATE = "date"
    DONOR_NAME = "donorName"
    AMOUNT = "amount"
    METHOD = "method"
    CAMPAIGN = "campaign"
    PAPER_RECEIPT_NO = "paperReceiptNo"
    DONOR_TAX_ID = "donorTaxId"
    DONOR_ADDRESS = "donorAddress"
    DONOR_PHONE = "donorPhone"
    DONOR_EMAIL = "donorEmail"
    PAYMENT_REFERENCE = "paymentReference"
    DONATION_TYPE = "donationType"
    CURRENCY = "currency"
    STATUS = "status"


ColumnMapping = dict[LedgerField, Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]]


class RowIssueCode(StrEnum):
    # Errors. One of them stops the whole import.
    MISSING_COLUMN = "missing_column"
    MISSING_VALUE = "missing_value"
    INVALID_VALUE = "invalid_value"
    TOO_LONG = "too_long"
    TOO_MANY_CELLS = "too_many_cells"
    DITTO_MARK = "ditto_mark"
    UNREADABLE_TEXT = "unreadable_text"
    INVALID_DATE = "invalid_date"
    DATE_MONTH_FIRST = "date_month_first"
    DATE_SWAPPED = "date_swapped"
    DATE_IN_FUTURE = "date_in_future"
    INVALID_AMOUNT = "invalid_amount"
    AMOUNT_NOT_POSITIVE = "amount_not_positive"
    AMOUNT_TOO_LARGE = "amount_too_large"
    UNKNOWN_METHOD = "unknown_method"
    AADHAAR_NOT_STORED = "aadhaar_not_stored"
    PAPER_NUMBER_CONFLICT = "paper_number_conflict"
    # Warnings about a row that is imported.
    CASH_LIMIT_EXCEEDED = "cash_limit_exceeded"
    POSSIBLE_DUPLICATE = "possible_duplicate"
    PAPER_NUMBER_REPEATED = "paper_number_repeated"
    # Warnings about a row that is left out.
    MATCHES_VOIDED = "matches_voided"
    MARKED_VOID = "marked_void"
    NOT_A_DONATION = "not_a_donation"
    TOTAL_MISMATCH = "total_mismatch"


class RowIssue(ApiModel):
    row_number: int = Field(description="As a spreadsheet numbers it, from 1.")
    code: RowIssueCode
    message: str
    field: LedgerField | None = None
    value: str | None = Field(default=None, description="The text of the cell.")
    other_amount: int | None = Field(default=None, description="What the row is compared with.")
    other_date: dt.date | None = None


class ImportOptions(RequestBody):
    column_mapping: Json[ColumnMapping] | None = None
    sheet_name: str | None = None
    default_method: PaymentMethod | None = None


class LedgerColumn(ApiModel):
    index: int
    heading: str
    samples: list[str]
    field: LedgerField | None


class SampleRow(ApiModel):
    row_number: int
    date: dt.date
    donor_name: str | None
    amount: int
    method: PaymentMethod


class ImportResult(ApiModel):
    """With any error nothing is imported, so the figures of the new rows are zero."""

    import_id: UUID | None = Field(description="Null unless donations were written.")
    imported_count: int
    total_amount: int
    date_from: dt.date | None
    date_to: dt.date | None
    duplicate_count: int
    new_donor_count: int
    new_campaign_titles: list[str]
    sample_rows: list[SampleRow]
    errors: list[RowIssue] = Field(max_length=MAX_LISTED_ISSUES)
    error_count: int
    warnings: list[RowIssue] = Field(max_length=MAX_LISTED_ISSUES)
    warning_count: int
    columns: list[LedgerColumn]
    sheet_name: str | None
    sheet_names: list[str]


class ImportVoid(RequestBody):
    reason: Reason


class ImportRead(ApiModel):
    id: UUID
    file_name: str
    imported_count: int
    total_amount: int
    date_from: dt.date
    date_to: dt.date
    void_reason: str | None
    voided_at: dt.datetime | None
    created_at: dt.datetime
    created_by_name: str
