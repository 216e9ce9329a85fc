from fastapi import APIRouter, Depends, UploadFile

from mossrose.accounts.dependencies import limit_user_rate, require_ai_consent
from mossrose.core.dependencies import AdaptersDep
from mossrose.core.rate_limits import RateLimit
from mossrose.media.upload_pool import UploadPool
from mossrose.media.upload_route import MAX_UPLOAD_BODY_SIZE_BYTES, UploadRoute
from mossrose.transcription.schemas import Transcription
from mossrose.transcription.service import transcribe_upload


class TranscriptionRoute(UploadRoute):
    # Separate from the media pool, so that a stalled speech server delays no media upload.
    pool = UploadPool(slot_count=16, slot_count_per_user=2, memory_limit_mib=12)


router = APIRouter(tags=["transcription"], route_class=TranscriptionRoute)


@router.post(
    "/transcribe",
    dependencies=[Depends(require_ai_consent), limit_user_rate(RateLimit.AI_CALLS)],
    max_body_size=MAX_UPLOAD_BODY_SIZE_BYTES,
)
async def transcribe_audio(file: UploadFile, adapters: AdaptersDep) -> Transcription:
    """Recognize the speech in `file`, which is not stored. Silence gives an empty transcript."""
    transcript = await transcribe_upload(adapters.speech_recognizer, upload=file)
    return Transcription(transcript=transcript)
