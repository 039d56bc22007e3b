from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from nyas.core.fields import (
    BlankAsNone,
    Name,
    OptionalAddress,
    OptionalEmail,
    OptionalPhone,
    Search,
    Text,
)
from nyas.core.pagination import PageQuery
from nyas.core.schemas import UNSET, ApiModel, PatchBody, RequestBody
from nyas.donors.models import TaxIdType
from nyas.donors.tax_ids import normalize_tax_id


class DonorUpdate(PatchBody):
    name: Name = UNSET
    email: OptionalEmail = None
    phone: OptionalPhone = None
    address: OptionalAddress = None
    tax_id_type: TaxIdType = Field(default=TaxIdType.PAN, description="Read only with taxId.")
    tax_id: Annotated[Annotated[Text, Field(max_length=60)] | None, BlankAsNone] = None
    is_foreign_source: bool = UNSET

    @field_validator("tax_id")
    @classmethod
    def validate_tax_id(cls, value: str | None, info: ValidationInfo) -> str | None:
        return value and normalize_tax_id(value, info.data.get("tax_id_type", TaxIdType.PAN))


class DonorPair(RequestBody):
    duplicate_id: UUID


class DonorQuery(PageQuery):
    search: Search | None = Field(default=None, description="A name, e-mail, phone or tax id.")
    sort: Literal["name", "total"] = "name"
    has_duplicates: bool = Field(default=False, description="Only those with a likely duplicate.")
    duplicate_of: UUID | None = Field(default=None, description="This donor's likely duplicates.")


class DonorRead(ApiModel):
    id: UUID
    name: str
    email: str | None
    phone: str | None
    address: str | None
    tax_id: str | None
    tax_id_type: TaxIdType | None
    is_foreign_source: bool
    donation_count: int
    total_amount: int
    created_at: datetime
