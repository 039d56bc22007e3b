from datetime import date
from itertools import pairwise
from typing import Annotated

from pydantic import AfterValidator, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from nyas.core.fields import BlankAsNone, Date, Name, OptionalAddress, SingleLine, Text
from nyas.core.schemas import UNSET, ApiModel, PatchBody, RequestBody
from nyas.donors.models import TaxIdType
from nyas.donors.tax_ids import normalize_tax_id

MAX_APPROVAL_COUNT = 20

Identifier = Annotated[Text, Field(min_length=1, max_length=60), SingleLine]
Pan = Annotated[
    Text, Field(max_length=20), AfterValidator(lambda pan: normalize_tax_id(pan, TaxIdType.PAN))
]
Prefix = Annotated[str, Field(min_length=1, max_length=10, pattern=r"^[A-Za-z0-9-]+$")]
SequenceNumber = Annotated[int, Field(strict=True, ge=1, le=999_999_999)]


class TaxApprovalInput(RequestBody):
    number: Identifier
    issue_date: Date
    valid_from: Date
    valid_to: Date
    section_code: Identifier = "Section 354"

    @field_validator("valid_to")
    @classmethod
    def check_validity_order(cls, valid_to: date, info: ValidationInfo) -> date:
        if valid_to < info.data.get("valid_from", valid_to):
            raise PydanticCustomError("validity_ends_before_start", "validTo is before validFrom")
        return valid_to


class ReceiptSettingsUpdate(PatchBody):
    trust_name: Name = UNSET
    reg_number: Identifier = UNSET
    address: OptionalAddress = None
    pan: Annotated[Pan | None, BlankAsNone] = None
    prefix: Prefix = UNSET
    next_seq: SequenceNumber = UNSET
    approvals: list[TaxApprovalInput] = Field(
        default=UNSET, max_length=MAX_APPROVAL_COUNT, description="Replaces the whole list."
    )

    @field_validator("approvals")
    @classmethod
    def sort_approvals(cls, approvals: list[TaxApprovalInput]) -> list[TaxApprovalInput]:
        approvals = sorted(approvals, key=lambda approval: approval.valid_from)
        if any(later.valid_from <= earlier.valid_to for earlier, later in pairwise(approvals)):
            raise PydanticCustomError("approvals_overlap", "Two approvals cover the same day")
        return approvals


class ReceiptSequenceConfirm(RequestBody):
    next_seq: SequenceNumber


class TaxApprovalRead(ApiModel):
    number: str
    issue_date: date
    valid_from: date
    valid_to: date
    section_code: str


class ReceiptSettingsRead(ApiModel):
    trust_name: str | None
    reg_number: str | None
    address: str | None
    pan: str | None
    prefix: str
    next_seq: int
    next_receipt_no: str
    highest_issued_seq: int = Field(description="0 before the first receipt.")
    needs_sequence_confirmation: bool
    approvals: list[TaxApprovalRead]
