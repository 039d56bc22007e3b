from datetime import UTC, datetime, timedelta


class FakeClock:
    """Follows real time until `set_time` stops it at a given instant."""

    def __init__(self) -> None:
        self._fixed_time: datetime | None = None

    def now(self) -> datetime:
        return self._fixed_time or datetime.now(UTC)

    def set_time(self, fixed_time: datetime | None) -> None:
        self._fixed_time = fixed_time

    def advance(self, duration: timedelta) -> None:
        self._fixed_time = self.now() + duration
