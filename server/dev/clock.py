from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path

from motoboli.core.clock import SystemClock


class AdjustableClock(SystemClock):
    """Runs ahead of the system time. The offset is saved, so it also applies after a restart."""

    def __init__(self, offset_path: Path) -> None:
        self._offset_path = offset_path
        self._offset_seconds = float(offset_path.read_text()) if offset_path.exists() else 0

    def now(self) -> datetime:
        return super().now() + timedelta(seconds=self._offset_seconds)

    def advance_time(self, seconds: float) -> None:
        self._offset_seconds += seconds
        self._offset_path.parent.mkdir(parents=True, exist_ok=True)
        self._offset_path.write_text(str(self._offset_seconds))


@dataclass
class FixedClock:
    time: datetime

    def now(self) -> datetime:
        return self.time
