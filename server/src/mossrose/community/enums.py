from enum import IntEnum, StrEnum


class StoryState(StrEnum):
    VISIBLE = "visible"
    REPORTED = "reported"
    HIDDEN = "hidden"


class ReportReason(StrEnum):
    HARASSMENT = "harassment"
    HATE = "hate"
    PERSONAL_INFORMATION = "personal-information"
    SEXUAL_CONTENT = "sexual-content"
    DANGER = "danger"
    SPAM = "spam"
    OTHER = "other"


class CarePhraseId(IntEnum):
    """A preset care message. The app holds the wording. A value is never reassigned."""

    NOT_ALONE = 1
    COURAGE = 2
    BEEN_THERE = 3
    THANKS = 4
    GENTLENESS = 5
    ONE_DAY_AT_A_TIME = 6
    VALIDATION = 7
    ENCOURAGEMENT = 8
    KINDNESS = 9
    SMALL_STEPS = 10
    HELPED_ME = 11
    WARMTH = 12
