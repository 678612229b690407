"""Challenge dates are local to each member, so every check allows for any time zone."""

from datetime import UTC, date, datetime, timedelta

from rotalift.challenges.errors import InvalidDatesError
from rotalift.challenges.models import Challenge

MAX_CHALLENGE_DAYS = 366
# Health Connect reads no further back than this before the first permission grant.
MAX_BACKDATED_DAYS = 30
# A phone posts only while the app is open, so the last day's total can arrive late.
LATE_SCORE_DAYS = 2


def get_earliest_local_date() -> date:
    return (datetime.now(UTC) - timedelta(hours=12)).date()


def get_latest_local_date() -> date:
    return (datetime.now(UTC) + timedelta(hours=14)).date()


def validate_dates(*, start_date: date, end_date: date) -> None:
    day_count = (end_date - start_date).days + 1
    today = get_earliest_local_date()
    if not 1 <= day_count <= MAX_CHALLENGE_DAYS:
        raise InvalidDatesError(
            f"startDate to endDate must be 1 to {MAX_CHALLENGE_DAYS} days, received {day_count}"
        )
    if end_date < today:
        raise InvalidDatesError(f"endDate {end_date} is in the past")
    if (today - start_date).days > MAX_BACKDATED_DAYS:
        raise InvalidDatesError(f"startDate {start_date} is over {MAX_BACKDATED_DAYS} days ago")


def count_started_days(challenge: Challenge) -> int:
    last_date = min(get_latest_local_date(), challenge.end_date)
    return max((last_date - challenge.start_date).days + 1, 0)


def has_ended(challenge: Challenge) -> bool:
    return get_earliest_local_date() > challenge.end_date


def is_final(challenge: Challenge) -> bool:
    return (get_earliest_local_date() - challenge.end_date).days > LATE_SCORE_DAYS
