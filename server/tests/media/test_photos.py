import io

import pytest
from PIL import Image, ImageCms

from motoboli.media.errors import InvalidMediaError, MediaTooLargeError
from motoboli.media.photos import MAXIMUM_PHOTO_BYTES, process_photo
from tests.support.media_files import (
    BLUE,
    RED,
    build_corrupt_copies,
    build_image,
    build_photo,
    encode_image,
)

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
WHITE = (255, 255, 255)


@pytest.fixture
def photo_path(tmp_path):
    return tmp_path / "photo.jpg"


@pytest.fixture
def thumbnail_path(tmp_path):
    return tmp_path / "thumbnail.jpg"


@pytest.fixture
def store_photo(photo_path, thumbnail_path):
    def process_content(content):
        process_photo(io.BytesIO(content), photo_path, thumbnail_path)
        return read_image(photo_path)

    return process_content


def read_image(path):
    return Image.open(io.BytesIO(path.read_bytes()))


def list_segment_names(image):
    return [name for name, _ in image.applist]


def approximate_color(color):
    return pytest.approx(color, abs=12)


def build_profile_with_red_and_blue_swapped():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"_XYZ").replace(b"bXYZ", b"rXYZ").replace(b"_XYZ", b"bXYZ")


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_accepted_format_is_stored_as_jpeg(store_photo, thumbnail_path, image_format):
    photo = store_photo(build_photo(image_format))

    assert (photo.format, read_image(thumbnail_path).format) == ("JPEG", "JPEG")


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (1920, 1440)), ((1500, 3000), (960, 1920)), ((640, 480), (640, 480))],
)
def test_photo_is_at_most_1920_pixels_and_never_enlarged(store_photo, size, expected_size):
    photo = store_photo(build_photo(size=size))

    assert photo.size == expected_size


@pytest.mark.parametrize("size", [(1600, 1200), (1200, 1600)])
def test_thumbnail_is_720_pixels_wide(store_photo, thumbnail_path, size):
    store_photo(build_photo(size=size))

    assert read_image(thumbnail_path).width == 720


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_photo_with_orientation_6_is_stored_upright(store_photo, thumbnail_path, image_format):
    content = build_photo(image_format, size=(96, 64), orientation=6, has_gps_tags=True)

    photo = store_photo(content)

    assert photo.size == read_image(thumbnail_path).size == (64, 96)
    assert photo.getpixel((32, 8)) == approximate_color(RED)
    assert photo.getpixel((32, 88)) == approximate_color(BLUE)


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_orientation_and_gps_tags_are_removed(store_photo, thumbnail_path, image_format):
    photo = store_photo(build_photo(image_format, orientation=6, has_gps_tags=True))

    assert photo.getexif() == read_image(thumbnail_path).getexif() == {}


@pytest.mark.parametrize("metadata_name", ["comment", "xmp", "icc_profile"])
def test_only_the_jfif_header_segment_remains(store_photo, thumbnail_path, metadata_name):
    photo = store_photo(encode_image(build_image(), "JPEG", **{metadata_name: b"Pune"}))

    assert list_segment_names(photo) == list_segment_names(read_image(thumbnail_path)) == ["APP0"]


@pytest.mark.parametrize(
    ("mode", "save_options"), [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0})]
)
def test_transparency_is_composited_over_white(store_photo, mode, save_options):
    photo = store_photo(encode_image(Image.new(mode, (16, 16)), "PNG", **save_options))

    assert photo.getpixel((8, 8)) == WHITE


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "RGB"), ("PNG", "RGBA"), ("PNG", "P"), ("HEIF", "RGB")]
)
def test_icc_profile_is_applied(store_photo, image_format, mode):
    image = build_image().convert(mode)
    icc_profile = build_profile_with_red_and_blue_swapped()

    photo = store_photo(encode_image(image, image_format, icc_profile=icc_profile))

    assert photo.getpixel((8, 8)) == approximate_color(BLUE)


def test_corrupt_icc_profile_is_ignored(store_photo):
    photo = store_photo(encode_image(build_image(), "JPEG", icc_profile=b"corrupt"))

    assert photo.getpixel((8, 8)) == approximate_color(RED)


def test_cmyk_photo_is_converted_to_rgb(store_photo):
    photo = store_photo(encode_image(build_image().convert("CMYK"), "JPEG"))

    assert photo.getpixel((8, 8)) == approximate_color(RED)


def test_16_bit_grayscale_keeps_its_brightness(store_photo):
    photo = store_photo(encode_image(Image.new("I;16", (16, 16), 0x8000), "PNG"))

    assert photo.getpixel((8, 8)) == approximate_color((128, 128, 128))


def test_photo_at_the_byte_limit_is_accepted(store_photo):
    photo = store_photo(build_photo(size=(96, 64)).ljust(MAXIMUM_PHOTO_BYTES, b"\0"))

    assert photo.size == (96, 64)


def test_photo_over_the_byte_limit_is_rejected(store_photo):
    with pytest.raises(MediaTooLargeError, match="larger than 25 MB"):
        store_photo(build_photo().ljust(MAXIMUM_PHOTO_BYTES + 1, b"\0"))


def test_photo_from_a_64_megapixel_sensor_is_accepted(store_photo):
    photo = store_photo(encode_image(Image.new("L", (9248, 6936)), "JPEG"))

    assert photo.size == (1920, 1440)


@pytest.mark.parametrize("size", [(10_000, 6500), (16_320, 12_240)])
def test_photo_over_the_pixel_limit_is_rejected(store_photo, size):
    with pytest.raises(MediaTooLargeError, match="more than 64 megapixels"):
        store_photo(encode_image(Image.new("1", size), "PNG"))


@pytest.mark.parametrize("image_format", ["GIF", "TIFF", "BMP"])
def test_unsupported_format_is_rejected(store_photo, image_format):
    with pytest.raises(InvalidMediaError, match="JPEG, PNG, WebP or HEIC"):
        store_photo(encode_image(build_image(), image_format))


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
@pytest.mark.parametrize("length_ratio", [0.1, 0.5, 0.95])
def test_truncated_photo_is_rejected_without_output(
    store_photo, tmp_path, image_format, length_ratio
):
    content = build_photo(image_format, size=(640, 480))

    with pytest.raises(InvalidMediaError, match="damaged or incomplete"):
        store_photo(content[: int(len(content) * length_ratio)])

    assert list(tmp_path.iterdir()) == []


# Pillow warns about the corrupt EXIF data that this test creates.
@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_corrupt_photo_raises_only_media_errors(store_photo, image_format):
    error_count = 0

    for content in build_corrupt_copies(build_photo(image_format, orientation=6), count=50):
        try:
            store_photo(content)
        except (InvalidMediaError, MediaTooLargeError):
            error_count += 1

    assert error_count > 0
