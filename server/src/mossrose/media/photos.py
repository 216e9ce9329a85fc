"""Validates a photo and removes its metadata."""

import struct
from io import BytesIO

from PIL import Image, ImageOps

from mossrose.media.decoding import ValidatedFile
from mossrose.media.errors import InvalidMediaError

ACCEPTED_FORMATS = ("JPEG", "PNG")
# Three times what the app sends. Decoded, it takes 50 MB.
MAX_PIXEL_COUNT = 4096 * 3072
JPEG_QUALITY = 88
# Pillow raises the last three for malformed EXIF data.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, LookupError, TypeError, struct.error)
PIXEL_LIMIT_MESSAGE = f"file: the image exceeds {MAX_PIXEL_COUNT} pixels"


def decode_upright_image(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read so far.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise InvalidMediaError(PIXEL_LIMIT_MESSAGE)
            # Each copy of the image would take four bytes per pixel.
            ImageOps.exif_transpose(image, in_place=True)
            return image if image.mode == "RGB" else image.convert("RGB")
    except Image.DecompressionBombError as error:
        raise InvalidMediaError(PIXEL_LIMIT_MESSAGE) from error


def sanitize_photo(content: bytes) -> ValidatedFile:
    """Re-encode `content` as an upright JPEG that holds nothing but pixels."""
    output = BytesIO()
    try:
        image = decode_upright_image(content)
        # Pillow would copy the comment from `info`.
        image.info.clear()
        image.save(output, "JPEG", quality=JPEG_QUALITY)
    except DECODING_ERRORS as error:
        raise InvalidMediaError("file: must be a complete JPEG or PNG image") from error
    return ValidatedFile(content=output.getvalue(), content_type="image/jpeg")
