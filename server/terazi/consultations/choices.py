from django.db import models


class Mode(models.TextChoices):
    SCHEDULED = "scheduled"
    INSTANT = "instant"


class Status(models.TextChoices):
    PAYMENT_PENDING = "payment_pending"
    PENDING_CONFIRMATION = "pending_confirmation"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


CANCELLABLE_STATUSES = (Status.PAYMENT_PENDING, Status.PENDING_CONFIRMATION, Status.CONFIRMED)
ACCEPTED_STATUSES = (Status.CONFIRMED, Status.IN_PROGRESS)
# The statuses in which a consultation reserves its time range.
OPEN_STATUSES = (*CANCELLABLE_STATUSES, Status.IN_PROGRESS)


class EndReason(models.TextChoices):
    COMPLETED_BY_CLIENT = "completed_by_client"
    COMPLETED_BY_LAWYER = "completed_by_lawyer"
    TIME_ELAPSED = "time_elapsed"

    DECLINED_BY_LAWYER = "declined_by_lawyer"

    HOLD_RELEASED = "hold_released"
    CANCELLED_BY_CLIENT = "cancelled_by_client"
    LATE_CANCELLATION = "late_cancellation"
    CANCELLED_BY_LAWYER = "cancelled_by_lawyer"
    CLIENT_NO_SHOW = "client_no_show"
    VERIFICATION_REVOKED = "verification_revoked"
    ACCOUNT_DELETED = "account_deleted"

    HOLD_EXPIRED = "hold_expired"
    CONFIRMATION_TIMEOUT = "confirmation_timeout"
    LAWYER_NO_SHOW = "lawyer_no_show"
    CALL_NOT_CONNECTED = "call_not_connected"
    CALL_TOO_SHORT = "call_too_short"
    LAWYER_NO_REPLY = "lawyer_no_reply"


class Action(models.TextChoices):
    PAY = "pay"
    CONFIRM = "confirm"
    DECLINE = "decline"
    CANCEL = "cancel"
    RESCHEDULE = "reschedule"
    JOIN = "join"
    MESSAGE = "message"
    COMPLETE = "complete"
    REFUND = "refund"


class ListGroup(models.TextChoices):
    UPCOMING = "upcoming"
    ACTIVE = "active"
    PAST = "past"
    OPEN = "open"
    REQUESTS = "requests"
    ACCEPTED = "accepted"
    TODAY = "today"
