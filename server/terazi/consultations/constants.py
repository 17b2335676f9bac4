"""Every duration and limit of the consultation lifecycle."""

from datetime import timedelta

from terazi.lawyers.slots import SLOT_DURATION

# Booking
MIN_BOOKING_LEAD_TIME = timedelta(minutes=15)
MAX_BOOKING_LEAD_TIME = timedelta(days=30)
PAYMENT_HOLD_DURATION = timedelta(minutes=10)
MAX_UNPAID_HOLD_COUNT = 20
UNPAID_HOLD_WINDOW = timedelta(days=1)

# Confirmation
MAX_CONFIRMATION_TIMEOUT = timedelta(hours=24)
MIN_CONFIRMATION_TIMEOUT = timedelta(minutes=10)
CONFIRMATION_LEAD_TIME = timedelta(hours=1)

# Instant calls
INSTANT_PAYMENT_HOLD_DURATION = timedelta(minutes=3)
INSTANT_CONFIRMATION_TIMEOUT = timedelta(seconds=60)
INSTANT_RESERVATION_DURATION = (
    INSTANT_PAYMENT_HOLD_DURATION + INSTANT_CONFIRMATION_TIMEOUT + SLOT_DURATION
)

# Cancellation and rescheduling
FREE_CANCELLATION_LEAD_TIME = timedelta(hours=24)
RESCHEDULE_LEAD_TIME = timedelta(hours=24)
AUTHORIZATION_LIFETIME = timedelta(days=30)

# Attendance
JOIN_LEAD_TIME = timedelta(minutes=10)
MAX_CONSULTATION_DURATION = timedelta(minutes=45)
MIN_CHARGEABLE_CALL_DURATION = timedelta(minutes=3)
NO_SHOW_WAIT_DURATION = timedelta(minutes=10)
CALL_HEARTBEAT_TIMEOUT = timedelta(seconds=30)

# Ten years, with the most leap days that they can contain.
RECORD_RETENTION = timedelta(days=3653)
