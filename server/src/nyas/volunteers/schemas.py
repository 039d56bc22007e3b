from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nyas.core.contact_search import ContactSearch
from nyas.core.fields import Email, Name, OptionalEmail, Phone, Reason, Text
from nyas.core.pagination import PageQuery
from nyas.core.schemas import ApiModel, CreateBody, RequestBody
from nyas.volunteers.models import VolunteerArea, VolunteerStatus


class VolunteerCreate(CreateBody):
    name: Name
    email: OptionalEmail = None
    phone: Phone
    area: VolunteerArea
    message: Annotated[Text, Field(max_length=2000)] = ""


class VolunteerSubmission(VolunteerCreate):
    email: Email


class VolunteerRejection(RequestBody):
    reason: Reason


class VolunteerFilter(ApiModel):
    search: ContactSearch | None = Field(default=None, description="Name, e-mail or phone.")
    area: VolunteerArea | None = None


class VolunteerQuery(VolunteerFilter, PageQuery):
    status: VolunteerStatus | None = None
    group_by_area: bool = Field(
        default=False, description="Sort by area and name instead of newest first."
    )


class VolunteerRead(ApiModel):
    id: UUID
    name: str
    email: str | None
    phone: str
    area: VolunteerArea
    message: str
    status: VolunteerStatus
    reject_reason: str | None
    reviewed_by: UUID | None
    reviewed_by_name: str | None
    reviewed_at: datetime | None
    created_at: datetime


class VolunteerCounts(ApiModel):
    pending: int
    approved: int
    rejected: int
