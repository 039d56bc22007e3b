import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from nyas.core.fields import Date, Instant, Search, SingleLine, Text, Title
from nyas.core.pagination import PageQuery
from nyas.core.schemas import UNSET, ApiModel, CreateBody, PatchBody, RequestBody
from nyas.events.models import EventRepeat, EventType

MAX_RANGE_DAYS = 366

Venue = Annotated[Text, Field(max_length=200), SingleLine]
Description = Annotated[Text, Field(max_length=5000)]
Capacity = Annotated[int, Field(strict=True, ge=1, le=1_000_000, description="In seats.")]
HolidayLanguage = Literal["en", "hi"]


class EventCreate(CreateBody):
    title: Title
    type: EventType = EventType.OTHER
    start: Instant
    end: Instant
    repeat: EventRepeat = EventRepeat.NONE
    repeat_until: Date | None = None
    venue: Venue = ""
    capacity: Capacity | None = None
    description: Description = ""


class OccurrenceUpdate(PatchBody):
    title: Title = UNSET
    start: Instant = UNSET
    end: Instant = UNSET
    venue: Venue = UNSET
    capacity: Capacity | None = None
    description: Description = UNSET


class EventUpdate(OccurrenceUpdate):
    type: EventType = UNSET
    repeat: EventRepeat = UNSET
    repeat_until: Date | None = None
    cancel_affected_occurrences: bool = Field(
        default=False,
        exclude=True,
        description="Confirms a schedule that drops upcoming occurrences with RSVPs.",
    )


class EventCancel(RequestBody):
    date_from: Date | None = Field(default=None, description="Defaults to the trust's today.")


class EventQuery(PageQuery):
    search: Search | None = None
    upcoming: bool = Field(default=False, description="Leave out ended and cancelled events.")


class EventFields(ApiModel):
    id: UUID
    title: str
    type: EventType
    start: dt.datetime
    end: dt.datetime
    repeat: EventRepeat
    repeat_until: dt.date | None
    cancelled_from: dt.date | None
    venue: str
    capacity: int | None
    description: str
    created_at: dt.datetime


class EventRead(EventFields):
    current_occurrence_date: dt.date = Field(
        description="The schedule's first date from today on, or its last if none is left."
    )


class CalendarRange(ApiModel):
    date_from: Date
    date_to: Date = Field(description=f"Inclusive. A range has at most {MAX_RANGE_DAYS} days.")

    @field_validator("date_to")
    @classmethod
    def validate_range(cls, value: dt.date, info: ValidationInfo) -> dt.date:
        day_count = (value - info.data.get("date_from", value)).days + 1
        if day_count < 1:
            raise PydanticCustomError("before_date_from", "dateTo is before dateFrom")
        if day_count > MAX_RANGE_DAYS:
            message = "dateFrom to dateTo is {day_count} days; the maximum is {maximum}"
            context = {"day_count": day_count, "maximum": MAX_RANGE_DAYS}
            raise PydanticCustomError("range_too_long", message, context)
        return value


class OccurrenceQuery(CalendarRange, PageQuery):
    limit: int = Field(default=5000, ge=1, le=5000)
    cursor: str | None = Field(default=None, max_length=62, pattern=r"^\d{20}_[0-9a-f]{32}_\d{8}$")
    event_id: UUID | None = None
    include_cancelled: bool = False


class Occurrence(ApiModel):
    event_id: UUID
    occurrence_date: dt.date = Field(description="Identifies the occurrence, even once moved.")
    title: str
    type: EventType
    start: dt.datetime
    end: dt.datetime
    repeat: EventRepeat
    venue: str
    capacity: int | None
    description: str
    cancelled: bool
    is_series_cancelled: bool
    is_modified: bool


class SeatCounts(ApiModel):
    going_seats: int = 0
    waitlisted_seats: int = 0


class OccurrenceRead(SeatCounts, Occurrence):
    seats_left: int | None = Field(description="Null when the capacity is unlimited.")


class AffectedRsvpsQuery(ApiModel):
    date_from: Date | None = None
    date_to: Date | None = None


class AffectedRsvps(ApiModel):
    """The going and waitlisted parties that a cancellation or deletion would affect."""

    rsvp_count: int
    date_count: int
    names: list[str] = Field(description="The newest few.")


class HolidayQuery(CalendarRange):
    language: HolidayLanguage = "en"


class HolidayRead(ApiModel):
    date: dt.date
    name: str


class HolidayList(ApiModel):
    items: list[HolidayRead]
