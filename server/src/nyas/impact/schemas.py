from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nyas.core.fields import Name, Text
from nyas.core.pagination import PageQuery
from nyas.core.schemas import UNSET, ApiModel, CreateBody, PatchBody, RequestBody
from nyas.impact.models import CounterKey, TestimonialStatus
from nyas.media.markdown import Markdown
from nyas.media.schemas import FileKey


class CounterUpdate(RequestBody):
    value: int = Field(strict=True, ge=0, le=10**13, description="In paise for `funded`.")


class PublicCounterRead(ApiModel):
    key: CounterKey
    value: int
    updated_at: datetime | None


class CounterRead(PublicCounterRead):
    recorded_value: int | None = Field(
        description="The roster's or the ledger's own figure. It never changes `value`."
    )


class CounterList(ApiModel):
    items: list[CounterRead]


class PublicImpactRead(ApiModel):
    counters: list[PublicCounterRead]


class BioUpdate(PatchBody):
    body: Markdown = UNSET
    photo_key: FileKey | None = None
    version: int | None = Field(
        default=None, le=10**9, description="The version that was edited. A stale one is refused."
    )


class PublicBioRead(ApiModel):
    body: str
    photo_key: str | None
    updated_at: datetime | None


class BioRead(PublicBioRead):
    version: int


class TrusteeCreate(CreateBody):
    name: Name
    title: Name
    photo_key: FileKey | None = None


class TrusteeUpdate(PatchBody):
    name: Name = UNSET
    title: Name = UNSET
    photo_key: FileKey | None = None


class TrusteeRead(ApiModel):
    id: UUID
    name: str
    title: str
    photo_key: str | None
    order: int


class TestimonialCreate(CreateBody):
    author_name: Name
    text: Annotated[Text, Field(min_length=1, max_length=2000)]


class TestimonialQuery(PageQuery):
    status: TestimonialStatus | None = None


class PublicTestimonialRead(ApiModel):
    id: UUID
    author_name: str
    text: str
    created_at: datetime


class TestimonialRead(PublicTestimonialRead):
    status: TestimonialStatus


class TestimonialCounts(ApiModel):
    pending: int
    approved: int
    rejected: int
