from io import BytesIO
from pathlib import Path
from uuid import UUID

import pytest
from PIL import ExifTags, Image

from danji.media.service import MAX_UPLOAD_BYTES
from tests.fixtures.app import get_field_errors
from tests.fixtures.media import build_image


@pytest.fixture
def upload_image(owner_client):
    return lambda stream: owner_client.post("/media", data={"file": (stream, "photo")})


@pytest.fixture
def download_image(client):
    return lambda url: Image.open(BytesIO(client.get(url).data))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "HEIF"])
def test_photo_is_served_as_jpeg(upload_image, download_image, image_format):
    media = upload_image(build_image(image_format=image_format)).json

    assert download_image(media["url"]).format == "JPEG"


def test_url_ends_in_a_random_uuid(upload_image):
    url = upload_image(build_image()).json["url"]

    assert UUID(Path(url).stem).version == 4


def test_50_megapixel_photo_is_scaled_down(upload_image, download_image):
    media = upload_image(build_image((8160, 6120))).json

    assert download_image(media["url"]).size == (1600, 1200)
    assert download_image(media["thumbnailUrl"]).size == (400, 300)


def test_48_megapixel_heic_photo_is_scaled_down(upload_image):
    # Stored, because encoding it is slow.
    content = (Path(__file__).parent / "black_48_megapixels.heic").read_bytes()

    assert upload_image(BytesIO(content)).json["width"] == 1600


def test_exif_orientation_is_applied(upload_image, download_image):
    media = upload_image(build_image((40, 30), exif=build_exif(ExifTags.Base.Orientation, 6))).json

    assert download_image(media["url"]).size == (30, 40)


def test_metadata_is_removed(upload_image, download_image):
    media = upload_image(build_image(exif=build_exif(ExifTags.Base.Artist, "Mina"))).json

    assert not download_image(media["url"]).getexif()


def test_transparent_pixels_become_white(upload_image, download_image):
    media = upload_image(build_image(image_format="PNG", mode="RGBA")).json

    assert download_image(media["url"]).getpixel((0, 0)) == (255, 255, 255)


def test_file_that_is_not_an_image_is_refused(upload_image):
    assert get_field_errors(upload_image(BytesIO(b"<svg/>"))) == {"file": "invalid_image"}


def test_truncated_image_is_refused(upload_image):
    content = build_image((800, 600)).read()

    assert get_field_errors(upload_image(BytesIO(content[:2000]))) == {"file": "invalid_image"}


def test_image_with_too_many_pixels_is_refused(upload_image):
    response = upload_image(build_image((9000, 9000), "PNG", mode="1"))

    assert get_field_errors(response) == {"file": "image_too_large"}


@pytest.mark.parametrize(
    ("image_format", "options"), [("PNG", {}), ("GIF", {}), ("JPEG", {"progressive": True})]
)
def test_36_megapixel_image_that_needs_a_full_decode_is_refused(
    upload_image, image_format, options
):
    response = upload_image(build_image((6000, 6000), image_format, mode="L", **options))

    assert get_field_errors(response) == {"file": "image_too_large"}


def test_image_of_one_pixel_width_is_refused(upload_image):
    assert get_field_errors(upload_image(build_image((1, 5000), "PNG"))) == {
        "file": "invalid_image"
    }


def test_file_over_the_size_limit_is_refused(upload_image):
    assert upload_image(BytesIO(bytes(MAX_UPLOAD_BYTES + 1))).json["code"] == "too_large"
