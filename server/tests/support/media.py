"""Media files in the phone's formats, and requests that upload them."""

import wave
from functools import cache
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import av
from PIL import ExifTags, Image

# Flite's rms voice: "I miss the way we used to talk every night. Today I walked by the river and I
# felt a little stronger."
SPEECH_WAV = (Path(__file__).parent.parent / "fixtures" / "speech.wav").read_bytes()
ORIENTATION_ROTATE_CLOCKWISE = 6


def create_silent_wav(duration_sec, sample_rate=8000):
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 2, sample_rate, 0, "NONE", ""))
        writer.writeframes(bytes(int(duration_sec * sample_rate) * 2))
    return output.getvalue()


@cache
def encode_audio(wav_content=SPEECH_WAV, *, extension="m4a", codec="aac", **options):
    with TemporaryDirectory() as directory:
        path = Path(directory, f"note.{extension}")
        with av.open(BytesIO(wav_content)) as source, av.open(path, "w", options=options) as target:
            sample_rate = source.streams.audio[0].codec_context.sample_rate
            stream = target.add_stream(codec, rate=sample_rate, layout="mono")
            for frame in [*source.decode(audio=0), None]:
                target.mux(stream.encode(frame))
        return path.read_bytes()


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_phone_jpeg():
    """Stored as 80 x 40 with a white left half; displayed as 40 x 80 with a white top half."""
    image = Image.new("RGB", (80, 40))
    image.paste("white", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ORIENTATION_ROTATE_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 26.0)}
    return encode_image(image, exif=exif, comment="private-comment", xmp=b"private-xmp")


async def post_media(user, parent, content=None, *, parent_field="entryId", **fields):
    data = {"id": str(uuid4()), "kind": "photo", parent_field: parent["id"]} | fields
    file = ("upload.jpg", create_phone_jpeg() if content is None else content, "image/jpeg")
    return await user.client.post("/media", data=data, files={"file": file})


async def post_streamed_file(client, path, chunks):
    async def stream_body():
        yield b'--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        async for chunk in chunks:
            yield chunk

    headers = {"Content-Type": "multipart/form-data; boundary=part"}
    return await client.post(path, content=stream_body(), headers=headers)


async def create_media(user, parent, content=None, **fields):
    response = await post_media(user, parent, content, **fields)
    return response.raise_for_status().json()


def list_stored_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]
