"""The socket events and notifications that tell the participants about a change."""

from uuid import UUID

from terazi.consultations.choices import Status
from terazi.consultations.models import Consultation
from terazi.consultations.representation import serialize_consultation
from terazi.core.events import Event, publish_events
from terazi.notifications.models import Notification, NotificationKind
from terazi.notifications.services import send_notifications, store_notifications

NOTIFICATION_KIND_BY_STATUS: dict[str, NotificationKind] = {
    Status.CONFIRMED: NotificationKind.CONFIRMED,
    Status.DECLINED: NotificationKind.DECLINED,
    Status.IN_PROGRESS: NotificationKind.STARTED,
    Status.COMPLETED: NotificationKind.COMPLETED,
    Status.CANCELLED: NotificationKind.CANCELLED,
    Status.EXPIRED: NotificationKind.EXPIRED,
}


def publish_consultation(consultation: Consultation) -> None:
    publish_events(_build_events(consultation))


def announce_status(consultation: Consultation, *, actor_id: UUID | None) -> None:
    """Publish and notify. The notification of `actor_id`, who caused the change, counts as read."""
    notifications = [
        Notification(
            user_id=user_id,
            kind=_get_status_notification_kind(consultation, user_id),
            consultation_id=consultation.id,
            consultation_start=consultation.start,
            is_read=user_id == actor_id,
        )
        for user_id in consultation.viewer_ids
    ]
    notification_events = store_notifications(notifications)
    publish_events([*_build_events(consultation), *notification_events])


def notify_participants(consultation: Consultation, kind: NotificationKind) -> None:
    send_notifications(
        [
            Notification(
                user_id=user_id,
                kind=kind,
                consultation_id=consultation.id,
                consultation_start=consultation.start,
            )
            for user_id in consultation.viewer_ids
        ]
    )


def _build_events(consultation: Consultation) -> list[Event]:
    return [
        Event([user_id], event_type, serialize_consultation(consultation, user_id=user_id))
        for user_id in consultation.viewer_ids
        for event_type in _list_event_types(consultation, user_id)
    ]


def _list_event_types(consultation: Consultation, user_id: UUID) -> list[str]:
    event_types = ["consultation.status"]
    if consultation.is_instant:
        if consultation.status == Status.PENDING_CONFIRMATION and user_id == consultation.lawyer_id:
            event_types.append("call.request")
        if consultation.status == Status.CONFIRMED:
            event_types.append("call.accept")
    return event_types


def _get_status_notification_kind(consultation: Consultation, user_id: UUID) -> NotificationKind:
    is_lawyer = user_id == consultation.lawyer_id
    if consultation.requested_at is None:
        return NotificationKind.HOLD_ENDED
    if consultation.status == Status.PENDING_CONFIRMATION:
        if consultation.is_rescheduled:
            return NotificationKind.RESCHEDULED
        return NotificationKind.REQUEST_RECEIVED if is_lawyer else NotificationKind.REQUEST_SENT
    if is_lawyer and consultation.is_missed_call:
        return NotificationKind.CALL_MISSED
    return NOTIFICATION_KIND_BY_STATUS[consultation.status]
