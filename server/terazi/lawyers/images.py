"""Decoding and re-encoding of uploaded photos. The format is detected from the bytes."""

from io import BytesIO

from django.core.files import File
from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener
from rest_framework import status

from terazi.core.errors import DomainError

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PHOTO_SIZE_BYTES = 15 * 1024 * 1024
# A camera sold as 64 megapixels produces up to 9280 x 6944 pixels.
MAX_PIXEL_COUNT = 9280 * 6944
MAX_DECODED_DIMENSIONS = (2400, 2400)
JPEG_QUALITY = 85


class InvalidPhotoError(DomainError):
    status_code = status.HTTP_400_BAD_REQUEST


class PhotoTooLargeError(InvalidPhotoError):
    default_code = "photo_too_large"
    default_detail = f"Photo exceeds max_size_bytes={MAX_PHOTO_SIZE_BYTES}."


class PhotoResolutionTooHighError(InvalidPhotoError):
    default_code = "photo_resolution_too_high"
    default_detail = f"Photo exceeds max_pixel_count={MAX_PIXEL_COUNT}."


class PhotoFormatUnsupportedError(InvalidPhotoError):
    default_code = "photo_format_unsupported"
    default_detail = f"Photo format is not one of {ACCEPTED_FORMATS}."


class PhotoCorruptError(InvalidPhotoError):
    default_code = "photo_corrupt"
    default_detail = "Photo data is truncated or corrupt."


def decode_photo(upload: File) -> Image.Image:
    """Return an upright RGB image without metadata, within MAX_DECODED_DIMENSIONS."""
    if upload.size > MAX_PHOTO_SIZE_BYTES:
        raise PhotoTooLargeError
    try:
        image = Image.open(upload, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise PhotoResolutionTooHighError
        image.thumbnail(MAX_DECODED_DIMENSIONS)
        if 0 in image.size:
            raise PhotoResolutionTooHighError(f"Downscaling leaves size={image.size}.")
        return _copy_upright(image)
    except Image.DecompressionBombError as error:
        raise PhotoResolutionTooHighError from error
    except UnidentifiedImageError as error:
        raise PhotoFormatUnsupportedError from error
    # Pillow's decoders and libheif report bad data with these built-in exception types.
    except (OSError, EOFError, IndexError, RuntimeError, SyntaxError, ValueError) as error:
        raise PhotoCorruptError from error


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def _copy_upright(image: Image.Image) -> Image.Image:
    # `exif_transpose` rewrites every tag and fails on a malformed one, so it gets only this tag.
    copy = _copy_pixels(image)
    copy.getexif()[ExifTags.Base.Orientation] = image.getexif().get(ExifTags.Base.Orientation)
    return ImageOps.exif_transpose(copy)


def _copy_pixels(image: Image.Image) -> Image.Image:
    """Paste `image` onto a new white image, which drops both metadata and transparency."""
    if image.mode == "I;16":
        # `convert` clips 16-bit grey levels at 255, which turns a scan white.
        image = image.point(lambda level: level / 256)
    rgba_image = image.convert("RGBA")
    copy = Image.new("RGB", image.size, "white")
    copy.paste(rgba_image, mask=rgba_image)
    return copy
