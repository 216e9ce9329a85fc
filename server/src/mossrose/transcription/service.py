import asyncio
import re
import wave
from io import BytesIO

from fastapi import UploadFile

from mossrose.media.audio import SAMPLE_RATE_HZ, SAMPLE_SIZE_BYTES, decode_audio
from mossrose.media.decoding import decode_upload
from mossrose.transcription.client import SpeechRecognizer

# About -50 dBFS.
MAX_SILENCE_AMPLITUDE = 100
# One sample per millisecond is enough to find speech.
SILENCE_CHECK_STRIDE = SAMPLE_RATE_HZ // 1000
# Whisper writes sounds other than speech in brackets, such as [BLANK_AUDIO].
SOUND_ANNOTATION_PATTERN = re.compile(r"\[[^\[\]]*\]")

# Per process. Each one holds up to 10 MB of decoded audio while it waits for the speech server.
MAX_CONCURRENT_TRANSCRIPTION_COUNT = 2

transcription_semaphore = asyncio.Semaphore(MAX_CONCURRENT_TRANSCRIPTION_COUNT)


def is_silent(samples: bytes) -> bool:
    amplitudes = memoryview(samples).cast("h")[::SILENCE_CHECK_STRIDE]
    return all(abs(amplitude) <= MAX_SILENCE_AMPLITUDE for amplitude in amplitudes)


def convert_to_wav(content: bytes) -> bytes | None:
    """Return 16 kHz mono WAV, or None for silence, for which speech models hallucinate text."""
    samples = decode_audio(content).samples
    if is_silent(samples):
        return None
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(SAMPLE_SIZE_BYTES)
        writer.setframerate(SAMPLE_RATE_HZ)
        writer.writeframes(samples)
    return output.getvalue()


async def transcribe_upload(recognizer: SpeechRecognizer, *, upload: UploadFile) -> str:
    async with transcription_semaphore:
        wav_content = await decode_upload(upload, convert_to_wav)
        if wav_content is None:
            return ""
        text = await recognizer.recognize_speech(wav_content)
    return " ".join(SOUND_ANNOTATION_PATTERN.sub(" ", text).split())
