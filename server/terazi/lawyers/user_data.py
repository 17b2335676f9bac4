from typing import Any

from terazi.accounts.models import User
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.photo_storage import delete_photo_on_commit
from terazi.lawyers.selectors import get_availability
from terazi.lawyers.serializers import AvailabilitySerializer, LawyerProfileSerializer


def export_user_data(*, user: User) -> dict[str, Any]:
    profile = LawyerProfile.objects.filter(user=user).first()
    if profile is None:
        return {}
    return {
        "lawyerProfile": {**LawyerProfileSerializer(profile).data, "lastSeen": profile.last_seen},
        "availability": AvailabilitySerializer(get_availability(lawyer_id=user.id)).data,
    }


def delete_user_data(*, user: User) -> None:
    profile = LawyerProfile.objects.filter(user=user).first()
    if profile is None:
        return
    if profile.photo_id:
        delete_photo_on_commit(profile.photo_id)
    profile.delete()
