"""A speech server that recognizes English with PocketSphinx."""

import re
import wave
from functools import cache

from fastapi import FastAPI, UploadFile
from pocketsphinx import Decoder


@cache
def load_decoder() -> Decoder:
    return Decoder(loglevel="FATAL")


def recognize_samples(samples: bytes) -> str:
    """Return the lowercase words in 16 kHz mono `samples`."""
    decoder = load_decoder()
    # The noise estimate of the previous recording would affect this one.
    decoder.reinit_feat()
    decoder.start_utt()
    decoder.process_raw(samples, full_utt=True)
    decoder.end_utt()
    hypothesis = decoder.hyp()
    return str(hypothesis.hypstr) if hypothesis else ""


def format_sentence(words: str) -> str:
    return re.sub(r"\bi\b", "I", words.capitalize()) + "." if words else ""


def create_stand_in_app() -> FastAPI:
    app = FastAPI(openapi_url=None)

    # The route blocks the event loop, which gives each request exclusive use of the decoder.
    @app.post("/v1/audio/transcriptions")
    async def create_transcription(file: UploadFile) -> dict[str, str]:
        with wave.open(file.file, "rb") as reader:
            samples = reader.readframes(reader.getnframes())
        return {"text": format_sentence(recognize_samples(samples))}

    return app
