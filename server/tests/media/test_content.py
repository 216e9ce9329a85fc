from io import BytesIO

import pytest
from PIL import Image

from mossrose.media.schemas import MAX_FILE_SIZE_BYTES
from tests.support.clients import get_error
from tests.support.media import (
    create_media,
    create_phone_jpeg,
    create_silent_wav,
    encode_audio,
    encode_image,
    list_stored_files,
    post_media,
    post_streamed_file,
)
from tests.support.records import list_records

# An EXIF tag id and its value type. GPSLatitudeRef must be a string.
RATIONAL_LATITUDE_TAG = b"\x00\x02\x00\x05"
RATIONAL_LATITUDE_REF_TAG = b"\x00\x01\x00\x05"

INVALID_FILES = {
    "text-named-jpg": ("photo", lambda: b"not an image"),
    "empty-photo": ("photo", lambda: b""),
    "truncated-jpeg": ("photo", lambda: create_phone_jpeg()[:-40]),
    "malformed-exif": (
        "photo",
        lambda: create_phone_jpeg().replace(RATIONAL_LATITUDE_TAG, RATIONAL_LATITUDE_REF_TAG),
    ),
    "gif": ("photo", lambda: encode_image(Image.new("P", (8, 8)), "GIF")),
    "too-many-pixels": ("photo", lambda: encode_image(Image.new("1", (6000, 6000)), "PNG")),
    "audio-as-photo": ("photo", encode_audio),
    "photo-as-voice": ("voice", create_phone_jpeg),
    "empty-voice": ("voice", lambda: b""),
    "truncated-m4a": ("voice", lambda: encode_audio()[:10_000]),
    "truncated-m4a-with-header": ("voice", lambda: encode_audio(movflags="faststart")[:10_000]),
    "other-container": ("voice", lambda: encode_audio(extension="aac")),
    "other-codec": ("voice", lambda: encode_audio(codec="alac")),
}


async def test_aac_voice_note_is_downloaded_unchanged(user, entry):
    media = await create_media(user, entry, encode_audio(), kind="voice")

    response = await user.client.get(media["remoteUrl"])

    assert (response.content, response.headers["content-type"]) == (encode_audio(), "audio/mp4")


async def test_voice_note_has_its_measured_duration(user, entry):
    media = await create_media(user, entry, encode_audio(), kind="voice")

    assert media["durationSec"] == 6


async def test_voice_note_keeps_the_uploaded_waveform(user, entry):
    media = await create_media(user, entry, encode_audio(), kind="voice", waveform=[0, 80])

    assert media["waveform"] == [0, 80]


async def test_rotated_photo_is_stored_upright(user, entry):
    media = await create_media(user, entry, create_phone_jpeg())

    response = await user.client.get(media["remoteUrl"])

    image = Image.open(BytesIO(response.content))
    assert image.size == (40, 80)
    assert image.getpixel((20, 10)) == (255, 255, 255)


async def test_stored_photo_has_no_metadata(user, entry):
    media = await create_media(user, entry, create_phone_jpeg())

    response = await user.client.get(media["remoteUrl"])

    assert b"Exif" not in response.content
    assert b"private" not in response.content


@pytest.mark.parametrize(("kind", "create_content"), INVALID_FILES.values(), ids=INVALID_FILES)
async def test_invalid_file_is_refused_and_nothing_is_stored(
    user, entry, settings, kind, create_content
):
    response = await post_media(user, entry, create_content(), kind=kind)

    assert get_error(response) == (422, "invalid_media")
    assert await list_records(user) == [entry]
    assert list_stored_files(settings) == []


async def test_six_minute_note_is_refused(user, entry):
    response = await post_media(user, entry, encode_audio(create_silent_wav(360)), kind="voice")

    assert get_error(response) == (422, "voice_note_too_long")
    assert await list_records(user) == [entry]


async def test_note_that_stopped_a_second_late_is_accepted(user, entry):
    media = await create_media(user, entry, create_silent_wav(301), kind="voice")

    assert media["durationSec"] == 300


async def test_file_one_byte_over_the_size_limit_is_refused(user, entry):
    response = await post_media(user, entry, bytes(MAX_FILE_SIZE_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


async def test_oversized_stream_is_refused_before_it_is_fully_read(user):
    remaining_chunks = [bytes(1024 * 1024)] * 30

    async def stream_chunks():
        while remaining_chunks:
            yield remaining_chunks.pop()

    response = await post_streamed_file(user.client, "/media", stream_chunks())

    assert get_error(response) == (413, "payload_too_large")
    assert len(remaining_chunks) == 19
