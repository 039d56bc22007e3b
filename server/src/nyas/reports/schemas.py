import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nyas.core.fields import MAX_YEAR, MIN_YEAR, Date
from nyas.core.pagination import Page, PageQuery
from nyas.core.schemas import ApiModel
from nyas.donations.models import PaymentMethod
from nyas.donations.schemas import DonationTotals

TaxYear = Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR, description="2026 means 2026-27.")]


class TaxYearQuery(ApiModel):
    tax_year: TaxYear


class DayQuery(ApiModel):
    date: Date


class DateRangeQuery(ApiModel):
    date_from: Date
    date_to: Date


class MonthTotals(DonationTotals):
    month: dt.date = Field(description="The first day of the month.")
    previous_year: DonationTotals


class MonthReport(ApiModel):
    items: list[MonthTotals]
    totals: DonationTotals
    previous_year: DonationTotals
    previous_year_to_date: DonationTotals = Field(description="Up to today's date a year ago.")


class CampaignTotals(DonationTotals):
    campaign_id: UUID | None
    campaign_title: str | None


class CampaignReport(ApiModel):
    items: list[CampaignTotals]
    totals: DonationTotals


class MethodTotals(DonationTotals):
    method: PaymentMethod


class MethodReport(ApiModel):
    items: list[MethodTotals]
    totals: DonationTotals


class RecorderTotals(DonationTotals):
    user_id: UUID | None = Field(description="Null for imported donations.")
    user_name: str | None
    methods: list[MethodTotals]


class DayReport(ApiModel):
    methods: list[MethodTotals]
    recorders: list[RecorderTotals]
    totals: DonationTotals


class RegisterQuery(PageQuery, DateRangeQuery):
    """The range is of the days on which the receipts were issued."""


class RegisterEntry(ApiModel):
    id: UUID = Field(description="The donation's id.")
    receipt_no: str
    receipt_issued_at: dt.datetime
    date: dt.date
    donor_name: str = Field(description="As the receipt prints it.")
    amount: int
    method: PaymentMethod
    voided: bool
    void_reason: str | None


class RegisterTotals(DonationTotals):
    voided_count: int


class RegisterPage(Page[RegisterEntry]):
    totals: RegisterTotals | None = Field(description="On the first page only.")


class StatementGroup(StrEnum):
    # These three share out the ledger.
    READY = "ready"
    NEEDS_REPAIR = "needsRepair"
    DONATION_BOX = "donationBox"
    # These overlap with the three above and with each other.
    ANONYMOUS = "anonymous"
    FOREIGN_SOURCE = "foreignSource"
    PROHIBITED_CASH = "prohibitedCash"
    NON_DEDUCTIBLE_CASH = "nonDeductibleCash"
    YEARLY_CASH_OVER_LIMIT = "yearlyCashOverLimit"
    WITHOUT_APPROVAL = "withoutApproval"


class GroupTotals(DonationTotals):
    donor_count: int


class StatementReadiness(ApiModel):
    form: str
    due_date: dt.date
    totals: DonationTotals
    ready: GroupTotals
    needs_repair: GroupTotals
    donation_box: GroupTotals
    anonymous: GroupTotals
    foreign_source: GroupTotals
    prohibited_cash: GroupTotals
    non_deductible_cash: GroupTotals
    yearly_cash_over_limit: GroupTotals
    without_approval: GroupTotals


class StatementDonorQuery(PageQuery, TaxYearQuery):
    group: StatementGroup


class StatementDonor(DonationTotals):
    id: UUID
    name: str
    phone: str | None
    email: str | None
    lacks_tax_id: bool
    lacks_address: bool
    starts_with_formula: bool


class StatementQuery(PageQuery, TaxYearQuery):
    """`limit` counts donors, and a page holds all the rows of its donors."""


class StatementRow(ApiModel):
    """The portal's own values, except that `amount` is in paise."""

    id_code: str
    tax_id: str
    section_code: str | None
    approval_number: str | None
    approval_issue_date: str | None
    donor_name: str
    donor_address: str
    donation_type: str
    mode: str
    amount: int
    donation_count: int = Field(description="How many donations the row sums; not filed.")
