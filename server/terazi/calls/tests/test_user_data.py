from terazi.calls.models import CallParticipant
from terazi.calls.tests.helpers import create_join
from terazi.calls.user_data import delete_user_data, export_user_data


def test_export_counts_only_the_joins_of_the_user(consultation):
    for user_id in [consultation.client_id, consultation.client_id, consultation.lawyer_id]:
        create_join(consultation, user_id)

    assert export_user_data(user=consultation.client) == {
        "calls": [{"consultationId": consultation.id, "joinCount": 2}]
    }


def test_deletion_keeps_the_join_of_the_peer(consultation):
    for user_id in consultation.participant_ids:
        create_join(consultation, user_id)

    delete_user_data(user=consultation.client)

    assert CallParticipant.objects.get().user_id == consultation.lawyer_id
