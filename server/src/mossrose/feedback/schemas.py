from typing import Annotated

from pydantic import Field

from mossrose.core.schemas import ApiModel, NoNul, NotBlank
from mossrose.feedback.models import FeedbackTopic

MAX_MESSAGE_LENGTH = 2000


class FeedbackRequest(ApiModel):
    topic: FeedbackTopic = FeedbackTopic.OTHER
    message: Annotated[str, Field(max_length=MAX_MESSAGE_LENGTH), NoNul, NotBlank]
