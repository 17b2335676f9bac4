from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image


def create_photo_upload(image_format="JPEG", *, image=None, **save_options):
    """Return an upload whose name and content type say JPEG, whatever `image_format` is."""
    buffer = BytesIO()
    (image or Image.new("RGB", (120, 80), "red")).save(buffer, image_format, **save_options)
    return create_upload(buffer.getvalue())


def create_upload(content):
    return SimpleUploadedFile("kart.jpg", content, content_type="image/jpg")


def create_rotated_photo_upload(image_format="JPEG"):
    """Return a photo with GPS tags and Orientation=6. Upright, it is red above blue."""
    image = Image.new("RGB", (120, 80), "blue")
    image.paste("red", (0, 0, 60, 80))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 0.0, 30.0)}
    return create_photo_upload(image_format, image=image, exif=exif.tobytes(), comment="private")
