from collections import defaultdict
from datetime import timedelta

from asgiref.sync import async_to_sync

from terazi.core.events import send_frames, serialize_frame
from terazi.core.scheduling import periodic_task
from terazi.lawyer_directory.selectors import PresenceChange, list_presence_changes
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.presence import get_presence_group_name


@periodic_task(interval=timedelta(seconds=2))
def publish_presence_changes() -> None:
    """Send a `presence` event for each lawyer whose online status changed since the last run.

    The status also changes with the clock alone, so requests cannot publish every change.
    """
    if changes := list_presence_changes():
        _send_presence_events(changes)
        for is_online in (True, False):
            lawyer_ids = [change.lawyer_id for change in changes if change.is_online == is_online]
            LawyerProfile.objects.filter(pk__in=lawyer_ids).update(published_online=is_online)


def _send_presence_events(changes: list[PresenceChange]) -> None:
    frames_by_group_name = defaultdict(list)
    for lawyer_id, areas, is_online in changes:
        data = {"lawyerId": lawyer_id, "online": is_online}
        frame = serialize_frame(event_type="presence", data=data)
        for area in areas:
            frames_by_group_name[get_presence_group_name(area)].append(frame)
    async_to_sync(send_frames)(frames_by_group_name)
