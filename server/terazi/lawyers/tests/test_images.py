import pytest
from PIL import ExifTags, Image

from terazi.lawyers import images
from terazi.lawyers.tests.photos import (
    create_photo_upload,
    create_rotated_photo_upload,
    create_upload,
)

RED = pytest.approx((255, 0, 0), abs=8)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_format_is_detected_from_bytes(image_format):
    image = images.decode_photo(create_photo_upload(image_format))

    assert image.getpixel((60, 40)) == RED


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_orientation_is_applied_once(image_format):
    image = images.decode_photo(create_rotated_photo_upload(image_format))

    assert image.size == (80, 120)
    assert image.getpixel((40, 10)) == RED


def test_transparency_becomes_white():
    upload = create_photo_upload("PNG", image=Image.new("RGBA", (8, 8)))

    assert images.decode_photo(upload).getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_grey_level_is_scaled():
    upload = create_photo_upload("PNG", image=Image.new("I;16", (8, 8), 0x4000))

    assert images.decode_photo(upload).getpixel((0, 0)) == (0x40, 0x40, 0x40)


def test_orientation_is_applied_despite_a_malformed_tag():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    # Gives the text value to XResolution, which requires a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02")

    assert images.decode_photo(create_photo_upload(exif=malformed_exif)).size == (80, 120)


def test_64_megapixel_photo_is_downscaled():
    upload = create_photo_upload(image=Image.new("L", (9248, 6936)))

    assert images.decode_photo(upload).size == (2400, 1800)


@pytest.mark.parametrize("dimensions", [(8100, 8100), (14_000, 14_000), (1, 60_000)])
def test_resolution_above_limit_is_refused(dimensions):
    upload = create_photo_upload("PNG", image=Image.new("1", dimensions))

    with pytest.raises(images.PhotoResolutionTooHighError):
        images.decode_photo(upload)


def test_size_above_limit_is_refused():
    with pytest.raises(images.PhotoTooLargeError):
        images.decode_photo(create_upload(bytes(images.MAX_PHOTO_SIZE_BYTES + 1)))


@pytest.mark.parametrize("image_format", ["GIF", "TIFF", "PDF"])
def test_other_format_is_refused(image_format):
    with pytest.raises(images.PhotoFormatUnsupportedError):
        images.decode_photo(create_photo_upload(image_format))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_truncated_photo_is_refused(image_format):
    noise = Image.effect_noise((200, 200), 64).convert("RGB")
    content = create_photo_upload(image_format, image=noise).read()

    with pytest.raises(images.PhotoCorruptError):
        images.decode_photo(create_upload(content[: len(content) // 2]))


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
def test_orientation_tag_without_a_whole_value_is_refused():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    # Changes the tag's type from SHORT to DOUBLE, whose 8 bytes the data lacks.
    malformed_exif = exif.tobytes().replace(b"\x01\x12\x00\x03", b"\x01\x12\x00\x0c")

    with pytest.raises(images.PhotoCorruptError):
        images.decode_photo(create_photo_upload(exif=malformed_exif))
