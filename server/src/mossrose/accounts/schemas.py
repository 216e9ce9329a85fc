from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, ConfigDict, Field, StringConstraints, field_validator

from mossrose.accounts.credentials import Credential
from mossrose.accounts.models import Role
from mossrose.core.schemas import ApiModel, CountryCode, NoNul, TimeZone

MAX_DISPLAY_NAME_LENGTH = 40
MIN_BIRTH_YEAR = 1900
MAX_BIRTH_YEAR = 9999

BirthYear = Annotated[int, Field(ge=MIN_BIRTH_YEAR, le=MAX_BIRTH_YEAR)]
DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_DISPLAY_NAME_LENGTH), NoNul
]
ReminderTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class Profile(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    display_name: DisplayName | None
    birth_year: int
    country: str | None
    role: Role
    is_subscriber: bool
    subscription_expires_at: datetime | None
    reminder_time: ReminderTime | None
    reminders_on: bool
    time_zone: str
    has_ai_consent: bool
    has_accepted_community_rules: bool
    has_completed_onboarding: bool
    created_at: datetime


class ProfileUpdate(ApiModel):
    """An omitted field keeps its value."""

    display_name: DisplayName | MISSING | None = MISSING
    country: CountryCode | MISSING | None = MISSING
    reminder_time: ReminderTime | MISSING | None = MISSING
    reminders_on: bool | MISSING = MISSING
    time_zone: TimeZone | MISSING = MISSING
    has_ai_consent: bool | MISSING = MISSING
    has_accepted_community_rules: bool | MISSING = MISSING
    has_completed_onboarding: bool | MISSING = MISSING

    @field_validator("display_name")
    @classmethod
    def convert_empty_name_to_null(cls, display_name: str | None) -> str | None:
        return display_name or None


class SessionRequest(ApiModel):
    """Only a request with `birthYear` can create an account."""

    credential: Credential
    birth_year: BirthYear | None = None
    time_zone: TimeZone


class CredentialReplacement(ApiModel):
    credential: Credential


class Session(ApiModel):
    token: str = Field(repr=False)
    user: Profile
