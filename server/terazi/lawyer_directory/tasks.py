from datetime import timedelta
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db.models import QuerySet

from terazi.core.events import serialize_frame
from terazi.core.scheduling import periodic_task
from terazi.lawyer_directory.selectors import filter_lawyers
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.presence import get_presence_group_name


@periodic_task(interval=timedelta(seconds=2))
def publish_presence_changes() -> None:
    """Send a `presence` event for each lawyer whose online status changed since the last run.

    The status also changes with the clock alone, so requests cannot publish every change.
    """
    online_lawyers = filter_lawyers(online=True)
    offline_lawyers = LawyerProfile.objects.exclude(pk__in=online_lawyers)
    _publish_status(online_lawyers.filter(published_online=False), is_online=True)
    _publish_status(offline_lawyers.filter(published_online=True), is_online=False)


def _publish_status(lawyers: QuerySet[LawyerProfile], *, is_online: bool) -> None:
    areas_by_lawyer_id = dict(lawyers.values_list("pk", "areas"))
    if areas_by_lawyer_id:
        async_to_sync(_send_presence_events)(areas_by_lawyer_id, is_online)
        LawyerProfile.objects.filter(pk__in=areas_by_lawyer_id).update(published_online=is_online)


async def _send_presence_events(areas_by_lawyer_id: dict[UUID, list[str]], is_online: bool) -> None:
    for lawyer_id, areas in areas_by_lawyer_id.items():
        data = {"lawyerId": lawyer_id, "online": is_online}
        message = {
            "type": "forward.frame",
            "text": serialize_frame(event_type="presence", data=data),
        }
        for area in areas:
            await get_channel_layer().group_send(get_presence_group_name(area), message)
