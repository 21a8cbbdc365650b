"""Re-encodes untrusted images as upright JPEG files without metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from danji.core.errors import FieldError

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "HEIF")
MAX_PIXEL_COUNT = 64_000_000
IMAGE_SIZE = (1600, 1600)
THUMBNAIL_SIZE = (400, 400)

INVALID_IMAGE = FieldError("file", "invalid_image", "file is not a JPEG, PNG, WebP, GIF or HEIC")
TOO_MANY_PIXELS = FieldError("file", "image_too_large", f"image has over {MAX_PIXEL_COUNT} pixels")


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def reencode_image(stream: IO[bytes]) -> EncodedImage | FieldError:
    """Return the refusal as a value, because gevent's thread pool logs every exception."""
    try:
        with Image.open(stream, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                return TOO_MANY_PIXELS
            source.thumbnail(IMAGE_SIZE)
            image = flatten_transparency(ImageOps.exif_transpose(source))
    except Image.DecompressionBombError:
        return TOO_MANY_PIXELS
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        return INVALID_IMAGE
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return EncodedImage(encode_jpeg(image), encode_jpeg(thumbnail), image.width, image.height)


def flatten_transparency(image: Image.Image) -> Image.Image:
    """Draw `image` on a new white canvas, which also leaves its metadata behind."""
    canvas = Image.new("RGBA", image.size, "white")
    canvas.alpha_composite(image.convert("RGBA"))
    return canvas.convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=85, optimize=True)
    return output.getvalue()
