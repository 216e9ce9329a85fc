from pydantic import Field

from mossrose.core.schemas import ApiModel, CountryCode


class HeartRequest(ApiModel):
    country: CountryCode


class CountryCount(ApiModel):
    country: str
    count: int


class HeartMap(ApiModel):
    countries: list[CountryCount] = Field(description="Each country that has hearts, by code.")
    total: int = Field(description="The number of hearts on the map.")
    own_country: str | None = Field(description="The country of the caller's heart.")
