import pytest

from terazi.core.checks import check_service_classes, check_verification_file_key


def test_misspelled_service_class_is_reported(settings):
    settings.SMS_SENDER = "unknown_package.SmsSender"

    [error] = check_service_classes()

    assert error.msg.startswith("SMS_SENDER is not importable")


@pytest.mark.parametrize("key", ["not base64!", "c2hvcnQ="])
def test_malformed_verification_file_key_is_reported(settings, key):
    settings.VERIFICATION_FILE_KEY = key

    assert [error.id for error in check_verification_file_key()] == ["terazi.E002"]
