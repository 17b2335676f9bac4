from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import F, Q, QuerySet, TextField
from django.db.models.functions import Cast
from django.shortcuts import get_object_or_404

from terazi.consultations.availability import get_online_condition
from terazi.lawyers.models import IS_VERIFIED, MAY_BE_ONLINE, LawyerProfile, get_photo_url


class PresenceChange(NamedTuple):
    lawyer_id: UUID
    areas: list[str]
    is_online: bool


def filter_lawyers(
    *,
    area: str | None = None,
    city: str | None = None,
    language: str | None = None,
    online: bool = False,
    max_fee: int | None = None,
) -> QuerySet[LawyerProfile]:
    """Return every verified lawyer that matches. The order is undefined: the app shuffles."""
    lawyers = LawyerProfile.objects.verified()
    if area:
        lawyers = lawyers.filter(areas__contains=[area])
    if city:
        lawyers = lawyers.filter(city=city)
    if language:
        lawyers = lawyers.filter(languages__contains=[language])
    if online:
        lawyers = lawyers.filter(get_online_condition())
    if max_fee is not None:
        lawyers = lawyers.filter(
            Q(video_fee_kurus__lte=max_fee)
            | Q(voice_fee_kurus__lte=max_fee)
            | Q(message_fee_kurus__lte=max_fee)
        )
    return lawyers


def list_lawyer_summaries(lawyers: QuerySet[LawyerProfile]) -> list[dict[str, Any]]:
    """Return rows in the shape of LawyerSummarySerializer, which is too slow for thousands."""
    # The ids are read as text, which avoids creating thousands of UUID objects.
    rows = lawyers.annotate(
        id_text=Cast("pk", TextField()),
        photo_id_text=Cast("photo_id", TextField()),
        is_online=get_online_condition(),
    ).values_list(
        "id_text", "display_name", "photo_id_text", "areas", "city", "languages",
        "video_fee_kurus", "voice_fee_kurus", "message_fee_kurus", "is_online",
    )  # fmt: skip
    return [
        {
            "id": pk,
            "displayName": name,
            "photoUrl": get_photo_url(photo_id),
            "areas": areas,
            "city": city,
            "languages": languages,
            "fees": {"video": video, "voice": voice, "message": message},
            "online": is_online,
        }
        for pk, name, photo_id, areas, city, languages, video, voice, message, is_online in rows
    ]


def get_lawyer(*, lawyer_id: UUID) -> LawyerProfile:
    """Return a verified lawyer, annotated with `is_online`."""
    lawyers = LawyerProfile.objects.verified().annotate(is_online=get_online_condition())
    return get_object_or_404(lawyers, pk=lawyer_id)


def list_presence_changes() -> list[PresenceChange]:
    """Return the lawyers whose online status differs from their latest `presence` event."""
    lawyers = (
        LawyerProfile.objects.filter(MAY_BE_ONLINE)
        .annotate(is_online=IS_VERIFIED & get_online_condition())
        .exclude(published_online=F("is_online"))
    )
    return [PresenceChange(*row) for row in lawyers.values_list("pk", "areas", "is_online")]
