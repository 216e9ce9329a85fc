from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from mossrose.core.clock import get_current_time
from mossrose.core.database import TableModel


class MapHeart(TableModel, table=True):
    __tablename__ = "map_hearts"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    country: str
    added_at: datetime = Field(default_factory=get_current_time)


class CountryCounter(TableModel, table=True):
    """The number of hearts in a country, so that reading the map does not scan `map_hearts`.

    A cascade does not update it: call `remove_heart` before deleting a user.
    """

    __tablename__ = "map_country_counters"

    country: str = Field(primary_key=True)
    heart_count: int
