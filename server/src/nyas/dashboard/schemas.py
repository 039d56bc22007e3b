from typing import Any

from pydantic import Field

from nyas.broadcasts.summary import BroadcastSummary
from nyas.core.schemas import ApiModel
from nyas.donations.summary import DonationSummary
from nyas.events.summary import EventSummary

# A figure that the role may not see is left out of the response.
RESTRICTED: Any = Field(default=None, exclude_if=lambda value: value is None)


class SetupProgress(ApiModel):
    has_trust_details: bool
    has_other_staff: bool
    has_donation: bool


class DashboardRead(ApiModel):
    trust_name: str | None
    setup: SetupProgress | None = RESTRICTED
    donations: DonationSummary | None = RESTRICTED
    events: EventSummary | None = RESTRICTED
    broadcasts: BroadcastSummary | None = RESTRICTED
    unread_inquiries: int | None = RESTRICTED
    pending_volunteers: int | None = RESTRICTED
    new_registrations: int | None = RESTRICTED
    pending_comments: int | None = RESTRICTED
    pending_testimonials: int | None = RESTRICTED
