from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Runs at the speed of real time from wherever it was last set."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, instant: datetime) -> None:
        self._offset = instant - datetime.now(UTC)


class FrozenClock:
    def __init__(self, instant: datetime) -> None:
        self._instant = instant

    def get_time(self) -> datetime:
        return self._instant

    def set_time(self, instant: datetime) -> None:
        self._instant = instant.astimezone(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self._instant += duration
