"""Re-encodes untrusted images as upright JPEG files without metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile
from pillow_heif import register_heif_opener

from danji.core.errors import FieldError

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "HEIF")
# A baseline JPEG is scaled down while it is decoded. Any other image takes up to 12 bytes a pixel,
# however small its file is.
MAX_BASELINE_JPEG_PIXEL_COUNT = 64_000_000
# Phone cameras write HEIC files of up to 50 megapixels.
MAX_HEIF_PIXEL_COUNT = 51_000_000
MAX_PIXEL_COUNT = 25_000_000
# Pillow rounds the short side of a much narrower image's thumbnail to zero.
MAX_ASPECT_RATIO = 100
IMAGE_SIZE = (1600, 1600)
THUMBNAIL_SIZE = (400, 400)

INVALID_IMAGE = FieldError("file", "invalid_image", "file is not a JPEG, PNG, WebP, GIF or HEIC")
TOO_MANY_PIXELS = FieldError("file", "image_too_large", "image has too many pixels for its format")
TOO_NARROW = FieldError("file", "invalid_image", f"aspect ratio is over {MAX_ASPECT_RATIO}")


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
            if source.width * source.height > get_max_pixel_count(source):
                return TOO_MANY_PIXELS
            if max(source.size) > min(source.size) * MAX_ASPECT_RATIO:
                return TOO_NARROW
            source.thumbnail(IMAGE_SIZE)
            image = flatten_transparency(ImageOps.exif_transpose(source))
    except Image.DecompressionBombError:
        return TOO_MANY_PIXELS
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        return INVALID_IMAGE
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return EncodedImage(encode_jpeg(image), encode_jpeg(thumbnail), image.width, image.height)


def get_max_pixel_count(image: Image.Image) -> int:
    if image.format == "HEIF":
        return MAX_HEIF_PIXEL_COUNT
    is_baseline_jpeg = isinstance(image, JpegImageFile) and not image.info.get("progressive")
    return MAX_BASELINE_JPEG_PIXEL_COUNT if is_baseline_jpeg else MAX_PIXEL_COUNT


def flatten_transparency(image: Image.Image) -> Image.Image:
    """Draw `image` on a new white canvas, which also leaves its metadata behind."""
    canvas = Image.new("RGBA", image.size, "white")
    canvas.alpha_composite(image.convert("RGBA"))
    return canvas.convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=85, optimize=True)
    return output.getvalue()
