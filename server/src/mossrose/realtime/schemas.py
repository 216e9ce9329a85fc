"""The messages of `WS /realtime`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from mossrose.community.schemas import FeedStory
from mossrose.core.schemas import ApiModel


class SocketAuthentication(ApiModel):
    """The client's first and only message."""

    token: str = Field(repr=False)


class ReadyEvent(ApiModel):
    """The token is accepted. Earlier events are not replayed, so the client refetches."""

    type: Literal["ready"] = "ready"


class HeartbeatEvent(ApiModel):
    """Lets a client, which cannot observe ping frames, detect a half-open connection."""

    type: Literal["heartbeat"] = "heartbeat"


class NewStoryEvent(ApiModel):
    type: Literal["newStory"] = "newStory"
    story: FeedStory


class RoseCountEvent(ApiModel):
    type: Literal["roseCount"] = "roseCount"
    story_id: UUID
    rose_count: int


class StoryHiddenEvent(ApiModel):
    type: Literal["storyHidden"] = "storyHidden"
    story_id: UUID


class MapCountEvent(ApiModel):
    type: Literal["mapCount"] = "mapCount"
    country: str
    count: int = Field(description="The number of hearts in `country`.")
    total: int = Field(description="The number of hearts on the map.")


RealtimeEvent = TypeAliasType(
    "RealtimeEvent",
    Annotated[
        ReadyEvent
        | HeartbeatEvent
        | NewStoryEvent
        | RoseCountEvent
        | StoryHiddenEvent
        | MapCountEvent,
        Field(discriminator="type"),
    ],
)
