from contextlib import suppress
from unittest.mock import patch

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import FileSystemStorage, default_storage
from django.db import OperationalError, transaction
from rest_framework.exceptions import NotFound

from terazi.files.models import FileDeletion
from terazi.files.storage import UPLOAD_TIMEOUT, delete_file_on_commit, store_files
from terazi.files.tasks import delete_due_files

pytestmark = pytest.mark.django_db(transaction=True)

STORAGE_REF = "examples/first"


def store_example():
    return store_files({STORAGE_REF: ContentFile(b"content")})


@pytest.fixture
def _stored_file():
    with store_example():
        pass


@pytest.mark.usefixtures("_stored_file")
def test_committed_file_outlives_the_upload_timeout(time_machine):
    time_machine.move_to(UPLOAD_TIMEOUT)

    delete_due_files()

    assert default_storage.exists(STORAGE_REF)


def test_uncommitted_file_is_kept_until_the_upload_timeout():
    with suppress(OperationalError), store_example():
        raise OperationalError

    delete_due_files()

    assert default_storage.exists(STORAGE_REF)


def test_refused_file_is_deleted_at_once():
    with suppress(NotFound), store_example():
        raise NotFound

    assert not default_storage.exists(STORAGE_REF)


@pytest.mark.parametrize("error_class", [OperationalError, SystemExit])
def test_uncommitted_file_is_deleted_after_the_upload_timeout(time_machine, error_class):
    with suppress(error_class), store_example():
        raise error_class
    time_machine.move_to(UPLOAD_TIMEOUT)

    delete_due_files()

    assert not default_storage.exists(STORAGE_REF)


@pytest.mark.usefixtures("_stored_file")
def test_deletion_leaves_no_row():
    delete_file_on_commit(STORAGE_REF)

    assert not FileDeletion.objects.exists()


@pytest.mark.usefixtures("_stored_file")
def test_failed_deletion_is_retried():
    with patch.object(FileSystemStorage, "delete", side_effect=PermissionError):
        delete_file_on_commit(STORAGE_REF)

    delete_due_files()

    assert not default_storage.exists(STORAGE_REF)


@pytest.mark.usefixtures("_stored_file")
def test_rolled_back_deletion_keeps_the_file():
    with transaction.atomic():
        delete_file_on_commit(STORAGE_REF)
        transaction.set_rollback(True)

    delete_due_files()

    assert default_storage.exists(STORAGE_REF)
