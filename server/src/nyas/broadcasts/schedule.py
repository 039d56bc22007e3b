from datetime import UTC, datetime, timedelta

from nyas.broadcasts.models import BroadcastRepeat
from nyas.core.recurrence import Frequency, Recurrence

FREQUENCIES: dict[BroadcastRepeat, Frequency] = {
    BroadcastRepeat.DAILY: "daily",
    BroadcastRepeat.ALTERNATE: "alternate",
    BroadcastRepeat.WEEKLY: "weekly",
    BroadcastRepeat.MONTHLY: "monthly",
}


def list_runs(
    *, send_at: datetime, repeat: BroadcastRepeat, after: datetime, count: int
) -> list[datetime]:
    """List up to `count` runs that are later than `after`, which is in the trust's time zone."""
    if repeat is BroadcastRepeat.NONE:
        return [send_at.astimezone(UTC)] if send_at > after else []
    recurrence = Recurrence(
        starts_at=send_at, frequency=FREQUENCIES[repeat], time_zone=after.tzinfo or UTC
    )
    first_index = recurrence.find_index_at_or_after(after.astimezone(UTC) + timedelta.resolution)
    return [
        recurrence.get_occurrence(index).astimezone(UTC)
        for index in range(first_index, first_index + count)
    ]


def find_next_run(
    *, send_at: datetime, repeat: BroadcastRepeat, after: datetime
) -> datetime | None:
    runs = list_runs(send_at=send_at, repeat=repeat, after=after, count=1)
    return runs[0] if runs else None
