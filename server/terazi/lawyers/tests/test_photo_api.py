from io import BytesIO

import pytest
from PIL import Image

from terazi.lawyers.tests.photos import (
    create_photo_upload,
    create_rotated_photo_upload,
    create_upload,
)
from terazi.lawyers.user_data import delete_user_data

PHOTO_PATH = "/me/lawyer-profile/photo"


def upload_photo(api_client, upload):
    return api_client.put(PHOTO_PATH, {"photo": upload}, format="multipart").json()


def download_image(api_client, url):
    return Image.open(BytesIO(api_client.get(url, HTTP_ACCEPT="image/*").content))


def test_thumbnail_is_served_without_token(lawyer_api, create_api_client):
    url = upload_photo(lawyer_api, create_photo_upload())["photoUrl"]

    assert download_image(create_api_client(), url).size == (192, 192)


def test_served_photo_is_upright(lawyer_api):
    url = upload_photo(lawyer_api, create_rotated_photo_upload())["largePhotoUrl"]

    top_right_pixel = download_image(lawyer_api, url).getpixel((630, 10))
    assert top_right_pixel == pytest.approx((255, 0, 0), abs=8)


def test_served_photo_has_no_metadata(lawyer_api):
    url = upload_photo(lawyer_api, create_rotated_photo_upload())["largePhotoUrl"]

    assert not {"exif", "comment", "xmp"} & download_image(lawyer_api, url).info.keys()


def test_new_photo_deletes_previous_file(lawyer_api):
    previous_url = upload_photo(lawyer_api, create_photo_upload())["photoUrl"]

    upload_photo(lawyer_api, create_photo_upload())

    assert lawyer_api.get(previous_url).status_code == 404


def test_refused_upload_keeps_previous_photo(lawyer_api):
    previous_url = upload_photo(lawyer_api, create_photo_upload())["photoUrl"]

    [error] = upload_photo(lawyer_api, create_upload(b"plain text"))["errors"]

    assert error["code"] == "photo_format_unsupported"
    assert lawyer_api.get(previous_url).status_code == 200


def test_delete_clears_photo_url(lawyer_api):
    upload_photo(lawyer_api, create_photo_upload())

    assert lawyer_api.delete(PHOTO_PATH).json()["photoUrl"] is None


def test_account_deletion_deletes_photo(profile, lawyer_api, django_capture_on_commit_callbacks):
    url = upload_photo(lawyer_api, create_photo_upload())["photoUrl"]

    with django_capture_on_commit_callbacks(execute=True):
        delete_user_data(user=profile.user)

    assert lawyer_api.get(url).status_code == 404


def test_deleted_photo_is_not_served_while_its_file_awaits_the_worker(profile, lawyer_api):
    url = upload_photo(lawyer_api, create_photo_upload())["photoUrl"]

    delete_user_data(user=profile.user)

    assert lawyer_api.get(url).status_code == 404
