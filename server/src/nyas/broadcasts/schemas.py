from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from nyas.broadcasts.models import (
    BroadcastRepeat,
    BroadcastState,
    DeliveryErrorCode,
    DeliveryResult,
)
from nyas.core.fields import BlankAsNone, Instant, SingleLine, Text
from nyas.core.pagination import PageQuery
from nyas.core.schemas import UNSET, ApiModel, CreateBody, PatchBody

UNSAFE_LINK_SCHEMES = ("javascript", "data", "file")


def check_link(value: str) -> str:
    scheme, separator, _ = value.partition("://")
    is_address = bool(separator) and scheme.isalnum() and scheme.lower() not in UNSAFE_LINK_SCHEMES
    if len(value.split()) > 1 or not (value.startswith("/") or is_address):
        raise PydanticCustomError("invalid_link", "Not a /path or a scheme://address")
    return value


# Lengths count Unicode code points.
PushTitle = Annotated[Text, Field(min_length=1, max_length=65), SingleLine]
PushBody = Annotated[Text, Field(min_length=1, max_length=240)]
Link = Annotated[Text, Field(max_length=500), AfterValidator(check_link)]
OptionalLink = Annotated[Link | None, BlankAsNone]
TopicKey = Annotated[str, Field(max_length=64, pattern=r"^[A-Za-z0-9_-]+$")]
TopicLabel = Annotated[Text, Field(min_length=1, max_length=60), SingleLine]


class TopicCreate(CreateBody):
    key: TopicKey
    label: TopicLabel


class TopicUpdate(PatchBody):
    label: TopicLabel = UNSET


class TopicRead(ApiModel):
    id: UUID
    key: str
    label: str
    pending_broadcast_count: int


class BroadcastCreate(CreateBody):
    title: PushTitle
    body: PushBody
    topic: TopicKey
    link: OptionalLink = None
    send_at: Instant | None = Field(default=None, description="Omit it to send now.")
    repeat: BroadcastRepeat = BroadcastRepeat.NONE


class BroadcastUpdate(PatchBody):
    title: PushTitle = UNSET
    body: PushBody = UNSET
    topic: TopicKey = UNSET
    link: OptionalLink = None
    send_at: Instant = UNSET
    repeat: BroadcastRepeat = UNSET


class BroadcastQuery(PageQuery):
    state: BroadcastState | None = None
    pending: bool | None = Field(default=None, description="Scheduled, paused or failed.")


class BroadcastRead(ApiModel):
    id: UUID
    title: str
    body: str
    topic: str
    topic_label: str
    link: str | None
    send_at: datetime
    repeat: BroadcastRepeat
    state: BroadcastState
    next_run_at: datetime | None
    failed_attempt_count: int = Field(description="Of the run at nextRunAt.")
    last_result: DeliveryResult | None
    last_error_code: DeliveryErrorCode | None
    created_by: UUID
    created_by_name: str
    created_at: datetime


class BroadcastLogQuery(PageQuery):
    broadcast_id: UUID | None = None
    result: DeliveryResult | None = None


class BroadcastLogRead(ApiModel):
    id: UUID
    broadcast_id: UUID
    title: str
    body: str
    topic_label: str
    scheduled_at: datetime
    sent_at: datetime
    attempt_number: int
    result: DeliveryResult
    provider_message_id: str | None
    error_code: DeliveryErrorCode | None
    error: str | None


class NextRunsQuery(ApiModel):
    send_at: Instant
    repeat: BroadcastRepeat = BroadcastRepeat.NONE


class NextRunsRead(ApiModel):
    runs: list[datetime]


class DeliveryStatusRead(ApiModel):
    is_connected: bool
    max_attempt_count: int
