from datetime import timedelta

import pytest
from rest_framework.exceptions import NotFound, ValidationError

from terazi.accounts.tests.factories import UserFactory
from terazi.calls.errors import (
    CallNotOpenError,
    CallReplacedError,
    CallTokenExpiredError,
    CallTokenInvalidError,
)
from terazi.calls.frame_handlers import handle_call_heartbeat, handle_call_signal
from terazi.calls.serializers import MAX_SIGNAL_SIZE_BYTES
from terazi.calls.tests.helpers import build_frame, create_join
from terazi.consultations.choices import Status
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import list_ledger_statuses
from terazi.encryption.fields import encode_base64


@pytest.fixture
def client_frame(consultation):
    return build_frame(consultation, create_join(consultation, consultation.client_id).token)


@pytest.fixture
def lawyer_frame(consultation):
    return build_frame(consultation, create_join(consultation, consultation.lawyer_id).token)


@pytest.mark.parametrize("handle_frame", [handle_call_signal, handle_call_heartbeat])
class TestAuthorization:
    def test_expired_token_is_refused(self, handle_frame, consultation, client_frame, time_machine):
        time_machine.shift(timedelta(minutes=45))

        with pytest.raises(CallTokenExpiredError):
            handle_frame(user=consultation.client, data=client_frame)

    def test_token_of_another_consultation_is_refused(
        self, handle_frame, consultation, client_frame, time_machine
    ):
        next_consultation = ConsultationFactory(client=consultation.client, start=consultation.end)
        time_machine.shift(timedelta(minutes=30))
        frame = build_frame(next_consultation, client_frame["token"])

        with pytest.raises(CallTokenInvalidError):
            handle_frame(user=consultation.client, data=frame)

    def test_token_of_the_peer_is_refused(self, handle_frame, consultation, lawyer_frame):
        with pytest.raises(CallTokenInvalidError):
            handle_frame(user=consultation.client, data=lawyer_frame)

    def test_unsigned_token_is_refused(self, handle_frame, consultation):
        join = create_join(consultation, consultation.client_id)

        with pytest.raises(CallTokenInvalidError):
            handle_frame(user=consultation.client, data=build_frame(consultation, str(join.id)))

    def test_third_user_is_refused(self, handle_frame, client_frame):
        with pytest.raises(NotFound):
            handle_frame(user=UserFactory(), data=client_frame)

    def test_token_of_a_replaced_join_is_refused(self, handle_frame, consultation, client_frame):
        create_join(consultation, consultation.client_id)

        with pytest.raises(CallReplacedError):
            handle_frame(user=consultation.client, data=client_frame)

    def test_token_is_refused_after_cancellation(
        self, handle_frame, consultation, client_frame, create_api_client
    ):
        create_api_client(consultation.client).post(f"/consultations/{consultation.id}/cancel")

        with pytest.raises(CallNotOpenError):
            handle_frame(user=consultation.client, data=client_frame)


def test_oversized_signal_is_refused(consultation, client_frame):
    client_frame["ciphertext"] = encode_base64(bytes(MAX_SIGNAL_SIZE_BYTES + 1))

    with pytest.raises(ValidationError, match="max_bytes"):
        handle_call_signal(user=consultation.client, data=client_frame)


def test_signal_takes_two_queries(consultation, client_frame, django_assert_num_queries):
    client = consultation.client

    with django_assert_num_queries(2):
        handle_call_signal(user=client, data=client_frame)


def test_connected_media_starts_the_consultation(consultation, client_frame, lawyer_frame):
    handle_call_heartbeat(user=consultation.client, data=client_frame)
    handle_call_heartbeat(user=consultation.lawyer.user, data=lawyer_frame)

    consultation.refresh_from_db()
    assert consultation.status == Status.IN_PROGRESS


def test_rejoining_changes_neither_status_nor_payment(consultation, client_frame, lawyer_frame):
    handle_call_heartbeat(user=consultation.client, data=client_frame)
    handle_call_heartbeat(user=consultation.lawyer.user, data=lawyer_frame)

    token = create_join(consultation, consultation.client_id).token
    handle_call_heartbeat(
        user=consultation.client, data=build_frame(consultation, token, isConnected=False)
    )

    consultation.refresh_from_db()
    assert (consultation.status, list_ledger_statuses()) == (Status.IN_PROGRESS, ["authorized"])
