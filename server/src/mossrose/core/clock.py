"""The current time, in UTC and in a user's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()


def get_next_midnight(time_zone: str) -> datetime:
    """Return the UTC instant at which the current date ends in `time_zone`."""
    tomorrow = get_local_date(time_zone) + timedelta(days=1)
    return datetime.combine(tomorrow, time.min, ZoneInfo(time_zone)).astimezone(UTC)
