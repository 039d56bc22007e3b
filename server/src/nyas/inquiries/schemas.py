from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nyas.core.fields import Email, Name, OptionalEmail, OptionalPhone, Search, Text, Title
from nyas.core.pagination import PageQuery
from nyas.core.schemas import ApiModel, CreateBody, RequestBody
from nyas.inquiries.models import InquiryState


class InquiryCreate(CreateBody):
    name: Name
    email: OptionalEmail = None
    phone: OptionalPhone = None
    subject: Title
    message: Annotated[Text, Field(min_length=1, max_length=5000)]


class InquirySubmission(InquiryCreate):
    email: Email


class InquirySelection(RequestBody):
    ids: list[UUID] = Field(min_length=1, max_length=500)


class InquiryQuery(PageQuery):
    search: Search | None = Field(default=None, description="Sender, subject or message.")
    state: InquiryState | None = None


class InquiryRead(ApiModel):
    id: UUID
    name: str
    email: str | None
    phone: str | None
    subject: str
    message: str
    read: bool
    state: InquiryState
    received_at: datetime
    created_at: datetime
