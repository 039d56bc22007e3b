import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from nyas.core.fields import (
    BlankAsNone,
    Date,
    Name,
    OptionalAddress,
    OptionalEmail,
    OptionalPhone,
    Paise,
    Reason,
    Search,
    SingleLine,
    Text,
)
from nyas.core.pagination import Page, PageQuery
from nyas.core.schemas import UNSET, ApiModel, CreateBody, PatchBody, RequestBody
from nyas.donations.models import DonationType, PaymentMethod
from nyas.donors.matching import DonorDetails
from nyas.donors.models import TaxIdType
from nyas.donors.tax_ids import normalize_tax_id

Reference = Annotated[Annotated[Text, Field(max_length=60), SingleLine] | None, BlankAsNone]


class DonorFields(RequestBody):
    """Names a known donor by `donorId`, or describes one to be matched or created."""

    donor_id: UUID | None = None
    donor_name: Annotated[Name | None, BlankAsNone] = None
    donor_email: OptionalEmail = None
    donor_phone: OptionalPhone = None
    donor_address: OptionalAddress = None
    donor_tax_id_type: TaxIdType = TaxIdType.PAN
    donor_tax_id: Reference = None
    donor_is_foreign_source: bool = False

    @field_validator("donor_tax_id")
    @classmethod
    def validate_tax_id(cls, value: str | None, info: ValidationInfo) -> str | None:
        return value and normalize_tax_id(value, info.data.get("donor_tax_id_type", TaxIdType.PAN))

    def get_donor_details(self) -> DonorDetails:
        return DonorDetails(
            name=self.donor_name or "",
            email=self.donor_email,
            phone=self.donor_phone,
            address=self.donor_address,
            tax_id=self.donor_tax_id,
            tax_id_type=self.donor_tax_id_type if self.donor_tax_id else None,
            is_foreign_source=self.donor_is_foreign_source,
        )


class DonationCreate(CreateBody, DonorFields):
    amount: Paise
    currency: Literal["INR"] = "INR"
    method: PaymentMethod
    date: Date | None = Field(default=None, description="Defaults to the trust's today.")
    campaign_id: UUID | None = None
    donation_type: DonationType = DonationType.GENERAL
    payment_reference: Reference = None
    paper_receipt_no: Reference = None
    is_donation_box: bool = False
    cash_limit_acknowledged: bool = False


class DonationUpdate(PatchBody, DonorFields):
    amount: Paise = UNSET
    method: PaymentMethod = UNSET
    date: Date = UNSET
    campaign_id: UUID | None = None
    donation_type: DonationType = UNSET
    payment_reference: Reference = None
    paper_receipt_no: Reference = None
    is_donation_box: bool = UNSET
    cash_limit_acknowledged: bool = False


class DonationVoid(RequestBody):
    reason: Reason


class DonationReenter(DonationCreate):
    void_reason: Reason


class DonationMove(DonorFields):
    cash_limit_acknowledged: bool = False


class ReceiptEmail(RequestBody):
    email: OptionalEmail = Field(default=None, description="Defaults to the donor's address.")


class DonationFilter(ApiModel):
    search: Search | None = None
    date_from: Date | None = None
    date_to: Date | None = None
    campaign_id: UUID | None = None
    method: PaymentMethod | None = None
    donor_id: UUID | None = None


class DonationQuery(PageQuery, DonationFilter):
    pass


class DonationRead(ApiModel):
    id: UUID
    date: dt.date
    amount: int
    currency: Literal["INR"]
    method: PaymentMethod
    donation_type: DonationType
    payment_reference: str | None
    is_donation_box: bool
    donor_id: UUID | None
    donor_name: str | None
    donor_email: str | None
    donor_tax_id: str | None
    campaign_id: UUID | None
    campaign_title: str | None
    paper_receipt_no: str | None
    receipt_no: str | None
    receipt_file_key: str | None
    receipt_issued_at: dt.datetime | None
    receipt_emailed_to: str | None
    receipt_emailed_at: dt.datetime | None
    replaces_id: UUID | None
    voided: bool
    void_reason: str | None
    voided_at: dt.datetime | None
    voided_by: UUID | None
    created_at: dt.datetime
    created_by: UUID
    created_by_name: str


class DonationTotals(ApiModel):
    """Voided donations count in neither figure."""

    donation_count: int
    total_amount: int


class DonationPage(Page[DonationRead]):
    totals: DonationTotals | None = Field(description="On the first page only.")


class DonorTaxYear(DonationTotals):
    tax_year: int = Field(description="The calendar year in which the tax year starts.")
