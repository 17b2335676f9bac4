"""What holds for every operation that reads or writes the file storage."""

from unittest.mock import patch

import pytest
from django.core.files.storage import FileSystemStorage
from django.db import connection

from config.tests.access_rules import OPERATION_RULES
from config.tests.operations import OPERATIONS
from config.tests.scenario import Scenario

DOWNLOAD_CONTENT_TYPES = {
    "downloadDocument": "application/octet-stream",
    "getLawyerPhoto": "image/jpeg",
    "getVerificationFile": "image/jpeg",
}
UPLOAD_OPERATION_IDS = ["uploadDocument", "uploadProfilePhoto", "uploadVerificationFile"]


def send_operation(api_client, operation_id):
    rule = OPERATION_RULES[operation_id]
    scenario = Scenario(min(rule.allowed_actors))
    return OPERATIONS[operation_id].send_request(api_client, scenario, rule.build_body(scenario))


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("operation_id", "method_name"),
    [
        *((operation_id, "open") for operation_id in DOWNLOAD_CONTENT_TYPES),
        *((operation_id, "save") for operation_id in UPLOAD_OPERATION_IDS),
    ],
)
def test_storage_call_holds_no_database_connection(create_api_client, operation_id, method_name):
    connections_during_calls = set()
    storage_method = getattr(FileSystemStorage, method_name)

    def record_connection(*arguments):
        connections_during_calls.add(connection.connection)
        return storage_method(*arguments)

    with patch.object(FileSystemStorage, method_name, record_connection):
        send_operation(create_api_client(), operation_id)

    assert connections_during_calls == {None}


@pytest.mark.parametrize(("operation_id", "content_type"), DOWNLOAD_CONTENT_TYPES.items())
def test_download_accepts_its_own_content_type(create_api_client, operation_id, content_type):
    api_client = create_api_client()
    api_client.credentials(HTTP_ACCEPT=content_type)

    assert send_operation(api_client, operation_id)["Content-Type"] == content_type
