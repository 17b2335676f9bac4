"""Profile photo files. A new photo gets a new id, so the content behind a URL never changes."""

from uuid import UUID, uuid4

from django.core.files.base import ContentFile, File
from django.core.files.storage import default_storage
from django.db import transaction
from PIL import ImageOps
from rest_framework.exceptions import NotFound

from terazi.lawyers.choices import PhotoSize
from terazi.lawyers.images import decode_photo, encode_jpeg

PHOTO_DIMENSIONS = {PhotoSize.THUMBNAIL: (192, 192), PhotoSize.LARGE: (640, 640)}
# In a portrait the face is above the middle.
CROP_CENTERING = (0.5, 0.35)


def store_photo(upload: File) -> UUID:
    image = decode_photo(upload)
    photo_id = uuid4()
    for size, dimensions in PHOTO_DIMENSIONS.items():
        content = encode_jpeg(ImageOps.fit(image, dimensions, centering=CROP_CENTERING))
        default_storage.save(_get_storage_name(photo_id, size), ContentFile(content))
    return photo_id


def read_photo(*, photo_id: UUID, size: str) -> bytes:
    if size not in PhotoSize.values:
        raise NotFound
    try:
        with default_storage.open(_get_storage_name(photo_id, size)) as file:
            return file.read()
    except FileNotFoundError as error:
        raise NotFound from error


def delete_photo_on_commit(photo_id: UUID) -> None:
    delete_stored_files_on_commit([_get_storage_name(photo_id, size) for size in PhotoSize])


def delete_stored_files_on_commit(storage_names: list[str]) -> None:
    def delete_files() -> None:
        for storage_name in storage_names:
            default_storage.delete(storage_name)

    transaction.on_commit(delete_files, robust=True)


def _get_storage_name(photo_id: UUID, size: str) -> str:
    return f"lawyer-photos/{photo_id}-{size}.jpg"
