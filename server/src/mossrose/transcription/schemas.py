from pydantic import BaseModel

from mossrose.core.schemas import ApiModel
from mossrose.entries.schemas import Transcript


class SpeechServerReply(BaseModel):
    text: Transcript


class Transcription(ApiModel):
    transcript: Transcript
