"""When and how a consultation changes if nobody acts. No function here writes or queries."""

from datetime import datetime, timedelta
from typing import NamedTuple

from terazi.consultations import constants
from terazi.consultations.choices import EndReason, Status
from terazi.consultations.models import Consultation
from terazi.notifications.models import NotificationKind

# In the order in which the reminders are sent.
REMINDER_LEAD_TIMES = {
    NotificationKind.REMINDER_24_HOURS: timedelta(hours=24),
    NotificationKind.REMINDER_15_MINUTES: timedelta(minutes=15),
}


class Reminder(NamedTuple):
    kind: NotificationKind
    at: datetime


class Outcome(NamedTuple):
    status: Status
    end_reason: EndReason | None = None


def get_deadline(consultation: Consultation, *, entered_at: datetime) -> datetime | None:
    """Return the deadline of the current status, which began at `entered_at`."""
    match consultation.status:
        case Status.PAYMENT_PENDING if consultation.is_instant:
            return entered_at + constants.INSTANT_PAYMENT_HOLD_DURATION
        case Status.PAYMENT_PENDING:
            return entered_at + constants.PAYMENT_HOLD_DURATION
        case Status.PENDING_CONFIRMATION:
            return get_confirmation_deadline(consultation, requested_at=entered_at)
        case Status.CONFIRMED if not consultation.is_call:
            return consultation.start
        case Status.CONFIRMED | Status.IN_PROGRESS:
            return consultation.closes_at
        case _:
            return None


def get_confirmation_deadline(consultation: Consultation, *, requested_at: datetime) -> datetime:
    if consultation.is_instant:
        return requested_at + constants.INSTANT_CONFIRMATION_TIMEOUT
    return min(
        requested_at + constants.MAX_CONFIRMATION_TIMEOUT,
        max(
            consultation.start - constants.CONFIRMATION_LEAD_TIME,
            requested_at + constants.MIN_CONFIRMATION_TIMEOUT,
        ),
        consultation.start,
    )


def list_reminders(consultation: Consultation) -> list[Reminder]:
    """Return the reminders of a confirmed consultation, earliest first, including passed ones."""
    if consultation.status != Status.CONFIRMED:
        return []
    return [
        Reminder(kind, consultation.start - lead_time)
        for kind, lead_time in REMINDER_LEAD_TIMES.items()
    ]


def list_passed_reminders(consultation: Consultation, *, now: datetime) -> list[Reminder]:
    return [reminder for reminder in list_reminders(consultation) if reminder.at <= now]


def get_next_reminder_time(consultation: Consultation, *, after: datetime) -> datetime | None:
    times = (reminder.at for reminder in list_reminders(consultation) if reminder.at > after)
    return next(times, None)


def get_deadline_outcome(consultation: Consultation) -> Outcome:
    """Return what an open consultation becomes when its deadline passes."""
    match consultation.status:
        case Status.PAYMENT_PENDING:
            return Outcome(Status.EXPIRED, EndReason.HOLD_EXPIRED)
        case Status.PENDING_CONFIRMATION:
            return Outcome(Status.EXPIRED, EndReason.CONFIRMATION_TIMEOUT)
        case Status.CONFIRMED if not consultation.is_call:
            return Outcome(Status.IN_PROGRESS)
        case Status.CONFIRMED:
            return _get_unconnected_call_outcome(consultation)
        case _:
            return get_completion_outcome(consultation, EndReason.TIME_ELAPSED)


def get_completion_outcome(consultation: Consultation, end_reason: EndReason) -> Outcome:
    """Return completed, or expired if too little took place to charge the fee."""
    if not consultation.is_call and not consultation.has_lawyer_replied:
        return Outcome(Status.EXPIRED, EndReason.LAWYER_NO_REPLY)
    if (
        consultation.is_call
        and end_reason != EndReason.COMPLETED_BY_CLIENT
        and consultation.connected_duration < constants.MIN_CHARGEABLE_CALL_DURATION
    ):
        return Outcome(Status.EXPIRED, EndReason.CALL_TOO_SHORT)
    return Outcome(Status.COMPLETED, end_reason)


def _get_unconnected_call_outcome(consultation: Consultation) -> Outcome:
    has_client_joined = consultation.client_seen_at is not None
    has_lawyer_waited = consultation.lawyer_wait_duration >= constants.NO_SHOW_WAIT_DURATION
    if has_lawyer_waited and not has_client_joined:
        return Outcome(Status.CANCELLED, EndReason.CLIENT_NO_SHOW)
    if has_client_joined and consultation.lawyer_seen_at is None:
        return Outcome(Status.EXPIRED, EndReason.LAWYER_NO_SHOW)
    return Outcome(Status.EXPIRED, EndReason.CALL_NOT_CONNECTED)
