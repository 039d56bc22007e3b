from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nyas.core.fields import Name, Phone, Search
from nyas.core.pagination import PageQuery
from nyas.core.schemas import ApiModel, CreateBody
from nyas.registrations.models import Programme, RegistrationStatus


class RegistrationCreate(CreateBody):
    programme: Programme
    session_label: Name
    name: Name
    phone: Phone
    age: Annotated[int, Field(strict=True, ge=0, le=120)] | None = None


class RegistrationFilter(ApiModel):
    search: Search | None = Field(default=None, description="Name, phone or session.")
    programme: Programme | None = None
    session_label: Name | None = None


class RegistrationQuery(RegistrationFilter, PageQuery):
    status: RegistrationStatus | None = None


class RegistrationRead(ApiModel):
    id: UUID
    programme: Programme
    session_label: str
    name: str
    phone: str
    age: int | None
    status: RegistrationStatus
    created_at: datetime


class RegistrationCounts(ApiModel):
    new: int
    confirmed: int
    waitlisted: int
    cancelled: int


class ProgrammeSessionRead(ApiModel):
    programme: Programme
    session_label: str


class ProgrammeSessionList(ApiModel):
    items: list[ProgrammeSessionRead] = Field(
        description="Up to 100 sessions of the latest 5,000 registrations, latest first."
    )
