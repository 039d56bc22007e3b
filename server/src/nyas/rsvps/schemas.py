import datetime as dt
from uuid import UUID

from pydantic import Field

from nyas.core.contact_search import ContactSearch
from nyas.core.fields import Date, Name, OptionalEmail, Phone
from nyas.core.pagination import PageQuery
from nyas.core.schemas import ApiModel, CreateBody
from nyas.events.models import RsvpStatus


class RsvpCreate(CreateBody):
    event_id: UUID
    occurrence_date: Date | None = Field(default=None, description="Required if the event repeats.")
    name: Name
    phone: Phone
    email: OptionalEmail = None
    guests: int = Field(default=0, strict=True, ge=0, le=20, description="Besides `name`.")


class RsvpQuery(PageQuery):
    event_id: UUID
    occurrence_date: Date | None = None
    status: RsvpStatus | None = None
    search: ContactSearch | None = None


class RsvpRead(ApiModel):
    id: UUID
    event_id: UUID
    occurrence_date: dt.date
    name: str
    phone: str
    email: str | None
    guests: int
    status: RsvpStatus
    promoted_at: dt.datetime | None
    created_at: dt.datetime
