"""Decodes a voice note with FFmpeg, which is restricted to the formats that recorders produce."""

from dataclasses import dataclass
from io import BytesIO

import av
from av.container import InputContainer

from mossrose.media.decoding import ValidatedFile
from mossrose.media.errors import InvalidMediaError, VoiceNoteTooLongError
from mossrose.media.schemas import MAX_VOICE_NOTE_DURATION_SEC

SAMPLE_RATE_HZ = 16_000
SAMPLE_SIZE_BYTES = 2
BYTES_PER_SEC = SAMPLE_RATE_HZ * SAMPLE_SIZE_BYTES
# A recorder stops slightly after it is told to.
STOP_TOLERANCE_SEC = 5
# The most by which the decoded audio may be shorter than its header declares.
TRUNCATION_TOLERANCE_SEC = 1

CONTENT_TYPE_BY_DEMUXER = {"mov": "audio/mp4", "matroska": "audio/webm", "wav": "audio/wav"}
CONTAINER_OPTIONS = {
    # Playlist demuxers such as hls and concat would open the files and URLs that an upload names.
    "format_whitelist": ",".join(CONTENT_TYPE_BY_DEMUXER),
    "protocol_whitelist": "none",
    "codec_whitelist": "aac,opus,pcm_s16le",
}
FORMAT_MESSAGE = "file: must be complete audio: AAC in MP4, Opus in WebM, or 16-bit PCM in WAV"


@dataclass(frozen=True, kw_only=True)
class DecodedAudio:
    # Mono, signed 16-bit, at `SAMPLE_RATE_HZ`.
    samples: bytes
    source_content_type: str

    @property
    def duration_sec(self) -> float:
        return len(self.samples) / BYTES_PER_SEC


def has_one_accepted_stream(container: InputContainer) -> bool:
    if len(container.streams) != 1 or not container.streams.audio:
        return False
    # The whitelist option covers probing, but not the decoder that PyAV opens afterwards.
    codec = container.streams.audio[0].codec_context
    return codec is not None and codec.name in CONTAINER_OPTIONS["codec_whitelist"].split(",")


def read_samples(container: InputContainer) -> bytes:
    """Decode up to the duration limit. The declared duration is not trusted."""
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE_HZ)
    samples = bytearray()
    for source_frame in container.decode(audio=0):
        for frame in resampler.resample(source_frame):
            # A plane is padded past its last sample.
            samples += bytes(frame.planes[0])[: frame.samples * SAMPLE_SIZE_BYTES]
        if len(samples) > (MAX_VOICE_NOTE_DURATION_SEC + STOP_TOLERANCE_SEC) * BYTES_PER_SEC:
            raise VoiceNoteTooLongError
    return bytes(samples)


def decode_audio(content: bytes) -> DecodedAudio:
    try:
        with av.open(BytesIO(content), "r", container_options=CONTAINER_OPTIONS) as container:
            if not has_one_accepted_stream(container):
                raise InvalidMediaError(FORMAT_MESSAGE)
            declared_duration_sec = (container.duration or 0) / av.time_base
            audio = DecodedAudio(
                samples=read_samples(container),
                source_content_type=CONTENT_TYPE_BY_DEMUXER[container.format.name.split(",")[0]],
            )
    except (av.FFmpegError, OSError, ValueError) as error:
        raise InvalidMediaError(FORMAT_MESSAGE) from error
    if not audio.samples or declared_duration_sec - audio.duration_sec > TRUNCATION_TOLERANCE_SEC:
        raise InvalidMediaError(FORMAT_MESSAGE)
    return audio


def validate_voice_note(content: bytes) -> ValidatedFile:
    audio = decode_audio(content)
    return ValidatedFile(
        content=content,
        content_type=audio.source_content_type,
        duration_sec=min(max(round(audio.duration_sec), 1), MAX_VOICE_NOTE_DURATION_SEC),
    )
