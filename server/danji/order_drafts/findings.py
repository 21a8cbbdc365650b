from dataclasses import dataclass
from enum import StrEnum
from typing import Generic, TypeVar

T = TypeVar("T")


class EmptyReason(StrEnum):
    """Why a field that the text mentions is left for the owner to fill in."""

    SEVERAL_VALUES = "severalValues"
    INVALID_VALUE = "invalidValue"
    WEEKDAY_MISMATCH = "weekdayMismatch"
    AFTER_MIDNIGHT = "afterMidnight"
    AMBIGUOUS_WEEK = "ambiguousWeek"
    PAST_DATE = "pastDate"
    TIME_RANGE = "timeRange"
    MORNING_OR_EVENING = "morningOrEvening"


@dataclass(frozen=True)
class Finding(Generic[T]):
    """A field's value, or the reason it has none. Both are None if it is not mentioned."""

    value: T | None = None
    reason: EmptyReason | None = None
