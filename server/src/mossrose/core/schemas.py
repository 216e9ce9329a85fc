"""The base of all request and response bodies, and the field types that features share."""

from enum import StrEnum
from typing import Annotated
from zoneinfo import available_timezones

import pycountry
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

# The largest integer that JavaScript represents exactly.
MAX_SAFE_INTEGER = 2**53 - 1

TIME_ZONES = frozenset(available_timezones())
# Kosovo's user-assigned code is not part of ISO 3166-1.
COUNTRY_CODES = frozenset({"XK", *(country.alpha_2 for country in pycountry.countries)})


class ApiModel(BaseModel):
    """A body with snake_case attributes and camelCase JSON. Unknown fields are ignored."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiModel):
    code: str
    message: str


class Emotion(StrEnum):
    HEARTBREAK = "heartbreak"
    CONFUSION = "confusion"
    SADNESS = "sadness"
    ANGER = "anger"
    GUILT = "guilt"
    SHAME = "shame"
    LONGING = "longing"
    SELF_BLAME = "self-blame"


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("must not contain the NUL character")
    return text


def reject_blank(text: str) -> str:
    if not text.strip():
        raise ValueError("must not be blank")
    return text


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("must be an IANA time zone name")
    return time_zone


def validate_country_code(country_code: str) -> str:
    if country_code not in COUNTRY_CODES:
        raise ValueError("must be an ISO 3166-1 alpha-2 country code")
    return country_code


def remove_duplicates(emotions: list[Emotion]) -> list[Emotion]:
    return list(dict.fromkeys(emotions))


# Declare user text as `Annotated[str, Field(max_length=...), NoNul]`. The length constraint counts
# code points and also rejects lone surrogates.
NoNul = AfterValidator(reject_nul)
NotBlank = AfterValidator(reject_blank)

TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
CountryCode = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_upper=True, min_length=2, max_length=2),
    AfterValidator(validate_country_code),
]
EmotionTags = Annotated[
    list[Emotion], Field(max_length=len(Emotion)), AfterValidator(remove_duplicates)
]
