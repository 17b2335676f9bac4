from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction
from django.utils import timezone

from dev.sample_consultations import create_sample_consultation
from dev.sample_conversation import create_sample_conversation
from dev.sample_data.accounts import create_lawyer_profile, create_user
from dev.sample_data.lawyers import LAWYER_NAMES, MAIN_LAWYER_FIELDS, generate_profile_fields
from dev.sample_data.schedules import EXTENDED_HOURS
from dev.sample_keys import create_sample_key
from terazi.accounts.models import Role, User
from terazi.consultations.choices import Status
from terazi.lawyers.choices import Area, VerificationStatus
from terazi.lawyers.models import LawyerProfile
from terazi.verification.models import DecisionOutcome
from terazi.verification.services import create_decision

CLIENT_NAMES = (
    "Deniz Arslan", "Selin Yıldız", "Burak Çelik", "Ece Koç", "Mert Aydoğan",
    "Defne Polat", "Arda Güler", "Naz Öztürk", "Efe Kurt", "Sude Şimşek",
)  # fmt: skip


class Command(BaseCommand):
    help = "Load fictional accounts and lawyers. Does nothing if the database has any user."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if User.objects.exists():
            return
        client, *_ = create_clients()
        lawyer = create_main_lawyer()
        create_directory_lawyers()
        create_applicant()
        create_verifier()
        for user in User.objects.exclude(role=Role.VERIFIER):
            create_sample_key(user=user)
        create_consultations(client=client, lawyer=lawyer)
        self.stdout.write(f"Loaded sample data: user_count={User.objects.count()}")


def create_clients() -> list[User]:
    emails = ["client@example.com", *(f"client{number}@example.com" for number in range(2, 11))]
    return [
        create_user(email=email, role=Role.CLIENT, full_name=full_name)
        for email, full_name in zip(emails, CLIENT_NAMES, strict=True)
    ]


def create_main_lawyer() -> User:
    user = create_user(email="lawyer@example.com", role=Role.LAWYER, full_name="Elif Karaca")
    create_lawyer_profile(user=user, blocks=EXTENDED_HOURS, **MAIN_LAWYER_FIELDS)
    return user


def create_directory_lawyers() -> None:
    for index, full_name in enumerate(LAWYER_NAMES):
        email = f"lawyer{index + 2}@example.com"
        user = create_user(email=email, role=Role.LAWYER, full_name=full_name)
        create_lawyer_profile(user=user, **generate_profile_fields(index))


def create_applicant() -> None:
    create_lawyer_profile(
        user=create_user(email="applicant@example.com", role=Role.LAWYER, full_name="Can Aydın"),
        areas=[Area.TENANCY, Area.FAMILY],
        city="İzmir",
        languages=["tr"],
        registry_no="90002",
        admitted_year=2019,
        verification=VerificationStatus.SUBMITTED,
        submitted_at=timezone.now() - timedelta(hours=2),
    )


def create_verifier() -> None:
    verifier = create_user(
        email="verifier@example.com", role=Role.VERIFIER, full_name="Aylin Demir"
    )
    for profile in LawyerProfile.objects.verified():
        create_decision(profile=profile, verifier=verifier, outcome=DecisionOutcome.APPROVED)


def create_consultations(*, client: User, lawyer: User) -> None:
    """Create a completed consultation, and an upcoming one that has messages."""
    participants = {"client": client, "lawyer_id": lawyer.id}
    afternoon = timezone.now().replace(hour=11, minute=30, second=0, microsecond=0)
    create_sample_consultation(
        **participants, status=Status.COMPLETED, start=afternoon - timedelta(days=6)
    )
    upcoming_consultation = create_sample_consultation(
        **participants, status=Status.CONFIRMED, start=afternoon + timedelta(days=4)
    )
    create_sample_conversation(consultation=upcoming_consultation)
