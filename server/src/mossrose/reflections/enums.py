from enum import StrEnum


class Defense(StrEnum):
    OVERTHINKING = "overthinking"
    NUMBING = "numbing"
    ACTING_FINE = "acting fine"
    ROMANTICIZING = "romanticizing"
    DISMISSING = "dismissing"
    SELF_ATTACK = "self-attack"


class AnxietySignal(StrEnum):
    TIGHT_CHEST = "tight chest"
    RACING_HEART = "racing heart"
    SHORT_BREATH = "short breath"
    UPSET_STOMACH = "upset stomach"
    RESTLESSNESS = "restlessness"
    FOGGY_MIND = "foggy mind"
    TROUBLE_SLEEPING = "trouble sleeping"


class InnerStrength(StrEnum):
    NAMING_FEELINGS = "naming feelings"
    SELF_KINDNESS = "self-kindness"
    REACHING_OUT = "reaching out"
    KEEPING_A_BOUNDARY = "keeping a boundary"
    CARING_FOR_YOURSELF = "caring for yourself"
    LOOKING_AHEAD = "looking ahead"


class ReflectionReportReason(StrEnum):
    INACCURATE = "inaccurate"
    HURTFUL = "hurtful"
    UNSAFE = "unsafe"
    OTHER = "other"
