from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from itertools import cycle
from uuid import uuid4

from django.utils import timezone

from faults.clients import HttpClient
from faults.polling import wait_until
from terazi.consultations.choices import Status
from terazi.consultations.models import Consultation
from terazi.payments.models import PaymentStatus

# Each cancellation is late, so its fee is captured.
PAYMENT_STATUS_BY_OUTCOME = {
    Status.CONFIRMED: PaymentStatus.AUTHORIZED,
    Status.CANCELLED: PaymentStatus.CAPTURED,
    Status.DECLINED: PaymentStatus.VOIDED,
    Status.EXPIRED: PaymentStatus.VOIDED,
}


class BookingWorkload:
    """Two clients on different server processes request each slot at the same time."""

    def __init__(self, ports: list[int]) -> None:
        self.clients = [HttpClient(port, role="client") for port in ports]
        self.lawyer = HttpClient(ports[1], role="lawyer", lateCancellationPolicy="no_refund")
        self.outcomes_by_id: dict[str, Status] = {}
        # For each slot, how many of the simultaneous requests were accepted.
        self.accepted_counts: list[int] = []
        self._outcomes = cycle(PAYMENT_STATUS_BY_OUTCOME)
        self._profile = self.lawyer.fetch_json("GET", f"/lawyers/{self.lawyer.account['id']}")

    def book_consultation(self) -> None:
        outcome = next(self._outcomes)
        # Confirmed consultations keep their slots, which must not exhaust the next 24 hours.
        lead_time = timedelta(days=2) if outcome == Status.CONFIRMED else timedelta(hours=3)
        client, consultation_id = self._race_for_slot(self._find_open_slot(lead_time))
        path = f"/consultations/{consultation_id}"
        wait_until(
            lambda: client.fetch_json("POST", f"{path}/pay")["status"] != Status.PAYMENT_PENDING
        )
        match outcome:
            case Status.CONFIRMED:
                self.lawyer.fetch_json("POST", f"{path}/confirm")
            case Status.CANCELLED:
                self.lawyer.fetch_json("POST", f"{path}/confirm")
                client.fetch_json("POST", f"{path}/cancel")
            case Status.DECLINED:
                self.lawyer.fetch_json("POST", f"{path}/decline")
            case Status.EXPIRED:
                _backdate_consultation(consultation_id)
        self.outcomes_by_id[consultation_id] = outcome

    def _find_open_slot(self, lead_time: timedelta) -> str:
        slots = self.lawyer.fetch_json("GET", f"/lawyers/{self._profile['id']}/slots")
        earliest_start = timezone.now() + lead_time
        starts = (slot["start"] for slot in slots)
        return next(start for start in starts if datetime.fromisoformat(start) >= earliest_start)

    def _race_for_slot(self, start: str) -> tuple[HttpClient, str]:
        with ThreadPoolExecutor() as executor:
            ids = executor.map(lambda client: self._request_slot(client, start), self.clients)
        holds = [
            (client, consultation_id)
            for client, consultation_id in zip(self.clients, ids, strict=True)
            if consultation_id
        ]
        self.accepted_counts.append(len(holds))
        return holds[0]

    def _request_slot(self, client: HttpClient, start: str) -> str | None:
        """Return the new consultation's id, or None if the slot is taken."""
        body = {
            "id": str(uuid4()),
            "lawyerId": self._profile["id"],
            "area": self._profile["areas"][0],
            "type": "video",
            "mode": "scheduled",
            "start": start,
            "feeKurus": self._profile["fees"]["video"],
        }
        response = client.send_request("POST", "/consultations", json=body)
        if response.is_success:
            return body["id"]
        assert response.json()["errors"][0]["code"] == "slot_taken", response.text
        return None


def _backdate_consultation(consultation_id: str) -> None:
    """Make it overdue, with an empty range: a booking of its slot would otherwise expire it."""
    now = timezone.now()
    consultations = Consultation.objects.filter(id=consultation_id)
    consultations.update(start=now, reserved_until=now, deadline_at=now)
