"""Profile photo files. A new photo gets a new id, so the content behind a URL never changes."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

from django.core.files.base import ContentFile, File
from PIL import ImageOps
from rest_framework.exceptions import NotFound

from terazi.core.database import release_database_connection
from terazi.files.storage import (
    delete_file_on_commit,
    is_file_pending_deletion,
    open_file,
    store_files,
)
from terazi.lawyers.choices import PhotoSize
from terazi.lawyers.images import decode_photo, encode_jpeg

PHOTO_DIMENSIONS = {PhotoSize.THUMBNAIL: (192, 192), PhotoSize.LARGE: (640, 640)}
# In a portrait the face is above the middle.
CROP_CENTERING = (0.5, 0.35)


@contextmanager
def store_photo(upload: File) -> Iterator[UUID]:
    """Like `store_files`, for every size of `upload`. Yield the new photo's id."""
    release_database_connection()
    image = decode_photo(upload)
    photo_id = uuid4()
    files_by_storage_ref = {
        _get_storage_ref(photo_id, size): ContentFile(
            encode_jpeg(ImageOps.fit(image, dimensions, centering=CROP_CENTERING))
        )
        for size, dimensions in PHOTO_DIMENSIONS.items()
    }
    with store_files(files_by_storage_ref):
        yield photo_id


def read_photo(*, photo_id: UUID, size: str) -> bytes:
    storage_ref = _get_storage_ref(photo_id, size)
    if size not in PhotoSize.values or is_file_pending_deletion(storage_ref):
        raise NotFound
    try:
        with open_file(storage_ref) as file:
            return file.read()
    except FileNotFoundError as error:
        raise NotFound from error


def delete_photo_on_commit(photo_id: UUID) -> None:
    for size in PhotoSize:
        delete_file_on_commit(_get_storage_ref(photo_id, size))


def _get_storage_ref(photo_id: UUID, size: str) -> str:
    return f"lawyer-photos/{photo_id}-{size}.jpg"
