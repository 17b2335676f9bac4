from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.db import connection
from django.utils import timezone

from dev.fake_mail import FakeEmailBackend
from dev.outbox import read_outbox
from terazi.accounts.code_delivery import SEND_RETRY_BASE_DELAY
from terazi.accounts.models import (
    CODE_LIFETIME,
    CODE_RESEND_DELAY,
    CODE_RETENTION,
    ConfirmationCode,
    FailedCodeAttempt,
)
from terazi.accounts.tasks import delete_expired_credentials, retry_unsent_codes
from terazi.accounts.tests.factories import create_reauthentication_code
from terazi.accounts.tests.helpers import (
    corrupt_code,
    get_error_code,
    post_sign_up,
    read_code_fields,
)


@pytest.fixture
def code_fields(anonymous_client):
    return read_code_fields(post_sign_up(anonymous_client))


def post_code(api_client, code_fields):
    return api_client.post("/auth/signup/confirm", code_fields)


def post_incorrect_codes(api_client, code_fields, attempt_count):
    for _ in range(attempt_count):
        post_code(api_client, corrupt_code(code_fields))


def post_resend(api_client, code_fields):
    return api_client.post(f"/auth/codes/{code_fields['codeId']}/resend")


def exhaust_daily_attempts(api_client):
    for _ in range(4):
        post_incorrect_codes(api_client, read_code_fields(post_sign_up(api_client)), 5)


def sign_up_during_mail_outage(api_client):
    error = SMTPRecipientsRefused({"name@example.com": (450, b"Try again later")})
    with patch.object(FakeEmailBackend, "send_messages", side_effect=error):
        post_sign_up(api_client)


def test_code_is_stored_hashed(code_fields):
    assert code_fields["code"] not in ConfirmationCode.objects.values_list().get()


def test_incorrect_code_is_refused(anonymous_client, code_fields):
    response = post_code(anonymous_client, corrupt_code(code_fields))

    assert get_error_code(response) == "code_incorrect"


def test_code_is_single_use(anonymous_client, code_fields):
    post_code(anonymous_client, code_fields)

    assert get_error_code(post_code(anonymous_client, code_fields)) == "code_expired"


def test_code_expires_after_its_lifetime(anonymous_client, code_fields, time_machine):
    time_machine.move_to(timezone.now() + CODE_LIFETIME)

    assert get_error_code(post_code(anonymous_client, code_fields)) == "code_expired"


def test_code_is_accepted_on_the_fifth_attempt(anonymous_client, code_fields):
    post_incorrect_codes(anonymous_client, code_fields, 4)

    assert post_code(anonymous_client, code_fields).status_code == 200


def test_code_is_refused_on_the_sixth_attempt(anonymous_client, code_fields):
    post_incorrect_codes(anonymous_client, code_fields, 5)

    assert get_error_code(post_code(anonymous_client, code_fields)) == "code_expired"


@pytest.mark.django_db(transaction=True)
def test_attempt_limit_holds_for_concurrent_attempts(create_api_client, code_fields):
    def post_incorrect_code(_):
        try:
            return get_error_code(post_code(create_api_client(), corrupt_code(code_fields)))
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=8) as executor:
        error_codes = list(executor.map(post_incorrect_code, range(16)))

    assert error_codes.count("code_incorrect") == 5


def test_code_of_another_purpose_is_refused(anonymous_client, user):
    response = post_code(anonymous_client, create_reauthentication_code(user))

    assert get_error_code(response) == "code_expired"


def test_address_is_blocked_after_20_failed_attempts(anonymous_client):
    exhaust_daily_attempts(anonymous_client)

    response = post_code(anonymous_client, read_code_fields(post_sign_up(anonymous_client)))

    assert (response.status_code, get_error_code(response)) == (429, "code_attempts_exceeded")


def test_address_is_unblocked_after_a_day(anonymous_client, time_machine):
    exhaust_daily_attempts(anonymous_client)
    time_machine.move_to(timezone.now() + timedelta(days=1))

    response = post_code(anonymous_client, read_code_fields(post_sign_up(anonymous_client)))

    assert response.status_code == 200


def test_resend_is_refused_during_the_resend_delay(anonymous_client, code_fields):
    assert post_resend(anonymous_client, code_fields).status_code == 429


def test_resend_replaces_an_expired_code(anonymous_client, code_fields, time_machine):
    post_incorrect_codes(anonymous_client, code_fields, 5)
    time_machine.move_to(timezone.now() + CODE_LIFETIME)

    new_code_fields = read_code_fields(post_resend(anonymous_client, code_fields))

    assert post_code(anonymous_client, new_code_fields).status_code == 200


def test_resend_invalidates_the_previous_code(anonymous_client, code_fields, time_machine):
    time_machine.move_to(timezone.now() + CODE_RESEND_DELAY)

    post_resend(anonymous_client, code_fields)

    assert get_error_code(post_code(anonymous_client, code_fields)) == "code_incorrect"


def test_failed_delivery_is_retried(anonymous_client, time_machine):
    sign_up_during_mail_outage(anonymous_client)
    time_machine.move_to(timezone.now() + SEND_RETRY_BASE_DELAY)

    retry_unsent_codes()

    assert len(read_outbox()) == 1


def test_failed_delivery_is_logged_without_the_address(anonymous_client, caplog):
    sign_up_during_mail_outage(anonymous_client)

    assert "SMTPRecipientsRefused" in caplog.text
    assert "name@example.com" not in caplog.text


@pytest.mark.usefixtures("code_fields")
def test_delivered_code_is_not_sent_again(time_machine):
    time_machine.move_to(timezone.now() + SEND_RETRY_BASE_DELAY)

    retry_unsent_codes()

    assert len(read_outbox()) == 1


def test_codes_and_attempts_are_deleted_after_retention(
    anonymous_client, code_fields, time_machine
):
    post_incorrect_codes(anonymous_client, code_fields, 1)
    time_machine.move_to(timezone.now() + CODE_RETENTION)

    delete_expired_credentials()

    assert not ConfirmationCode.objects.exists()
    assert not FailedCodeAttempt.objects.exists()
