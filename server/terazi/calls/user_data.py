from typing import Any

from terazi.accounts.models import User
from terazi.calls.models import CallParticipant


def export_user_data(*, user: User) -> dict[str, Any]:
    return {
        "calls": [
            {"consultationId": participant.consultation_id, "joinCount": participant.join_number}
            for participant in CallParticipant.objects.filter(user=user)
        ]
    }


def delete_user_data(*, user: User) -> None:
    CallParticipant.objects.filter(user=user).delete()
