from datetime import UTC, datetime, timedelta
from uuid import uuid4

from django.test import TestCase

from dev.gateway_ledger import list_ledger_entries
from dev.outbox import read_outbox
from terazi.consultations import tasks
from terazi.consultations.models import Consultation
from terazi.notifications.tasks import enqueue_due_pushes

# A Monday, 10:00 in Istanbul.
NOW = datetime(2027, 2, 1, 7, tzinfo=UTC)
START = NOW + timedelta(days=2)
VIDEO_FEE_KURUS = 150_000


def build_booking(lawyer, **overrides):
    """Return a valid body for POST /consultations."""
    return {
        "id": str(uuid4()),
        "lawyerId": str(lawyer.pk),
        "area": "tenancy",
        "type": "video",
        "mode": "scheduled",
        "start": START,
        "feeKurus": VIDEO_FEE_KURUS,
        **overrides,
    }


def run_periodic_tasks():
    with TestCase.captureOnCommitCallbacks(execute=True):
        tasks.enqueue_due_deadlines()
        tasks.enqueue_due_reminders()
        tasks.enqueue_due_payments()
    enqueue_due_pushes()


def get_error(response):
    return response.status_code, response.json()["errors"][0]["code"]


def get_outcome(consultation_id):
    """Return the stored status, end reason and payment status."""
    outcomes = Consultation.objects.values_list("status", "end_reason", "payment__status")
    return outcomes.get(id=consultation_id)


def list_ledger_statuses():
    return [entry.status for entry in list_ledger_entries()]


def list_push_titles(user_id):
    return [entry["subject"] for entry in read_outbox() if entry["recipient"] == str(user_id)]
