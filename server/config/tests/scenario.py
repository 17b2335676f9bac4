"""The actors and rows of the project-wide API tests. Each is created on first use."""

from contextlib import contextmanager
from datetime import timedelta
from functools import cached_property
from uuid import uuid4

from django.db import transaction
from django.utils import timezone

from terazi.accounts.code_delivery import hash_code
from terazi.accounts.models import CODE_RESEND_DELAY, ConfirmationCode, Device, Role
from terazi.accounts.tests.factories import PASSWORD, UserFactory
from terazi.accounts.tokens import create_token
from terazi.consultations.choices import Status
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.documents.tests.factories import DocumentFactory, get_or_create_key
from terazi.encryption.tests.factories import KeyBackupFactory, KeyTransferFactory
from terazi.lawyers.services import replace_profile_photo
from terazi.lawyers.tests.factories import LawyerProfileFactory
from terazi.lawyers.tests.photos import create_photo_upload
from terazi.user_data.services import delete_account
from terazi.verification.tests.factories import create_application

# "client" and "lawyer" are the participants of the scenario's consultation.
ROLES_BY_ACTOR = {
    "anonymous": None,
    "deleted_user": None,
    "client": Role.CLIENT,
    "other_client": Role.CLIENT,
    "lawyer": Role.LAWYER,
    "other_lawyer": Role.LAWYER,
    "unverified_lawyer": Role.LAWYER,
    "verifier": Role.VERIFIER,
}


@contextmanager
def roll_back_changes():
    savepoint_id = transaction.savepoint()
    try:
        yield
    finally:
        transaction.set_rollback(False)
        transaction.savepoint_rollback(savepoint_id)


class Scenario:
    def __init__(self, actor, *, status=Status.CONFIRMED, starts_in=timedelta(days=2)):
        self.actor = actor
        self.status = status
        self.start = timezone.now() + starts_in

    @cached_property
    def client(self):
        return UserFactory()

    @cached_property
    def lawyer(self):
        return LawyerProfileFactory(always_available=True).user

    @cached_property
    def applicant(self):
        return create_application()

    @cached_property
    def user(self):
        """The account of the actor."""
        match self.actor:
            case "client":
                return self.client
            case "lawyer":
                return self.lawyer
            case "unverified_lawyer":
                return self.applicant.user
            case "other_lawyer":
                return LawyerProfileFactory().user
            case "verifier":
                return UserFactory(role=Role.VERIFIER)
        return UserFactory()

    @cached_property
    def consultation(self):
        return ConsultationFactory(
            client=self.client,
            lawyer=self.lawyer.lawyer_profile,
            status=self.status,
            start=self.start,
        )

    @cached_property
    def client_device(self):
        create_token(user=self.client)
        return Device.objects.filter(token__user=self.client).first()

    def create_token(self):
        if self.actor == "anonymous":
            return None
        token = create_token(user=self.user)
        if self.actor == "deleted_user":
            delete_account(user=self.user, password=PASSWORD)
        return token

    def create_code(self, purpose, **fields):
        """Return the request fields of a valid confirmation code for an unregistered address."""
        code_id, code = uuid4(), "123456"
        ConfirmationCode.objects.create(
            id=code_id,
            purpose=purpose,
            email_or_phone=f"{code_id}@example.com",
            language="en",
            code_hash=hash_code(code_id=code_id, code=code),
            requested_at=timezone.now() - CODE_RESEND_DELAY,
            **fields,
        )
        return {"codeId": str(code_id), "code": code}

    def get_open_slot(self):
        return (self.start + timedelta(days=1)).replace(minute=0, second=0, microsecond=0)

    def get_path_parameter(self, path, name):
        is_pending_application = path.startswith("/applications") and not path.endswith("/revoke")
        factories = {
            "backupId": lambda: KeyBackupFactory(key=get_or_create_key(self.client)).id,
            "codeId": lambda: self.create_code("sign_up")["codeId"],
            "consultationId": lambda: self.consultation.id,
            "deviceId": lambda: self.client_device.id,
            "documentId": lambda: DocumentFactory(consultation=self.consultation).id,
            "fileId": lambda: self.applicant.verification_files.first().id,
            "kind": lambda: "id_card",
            "lawyerId": lambda: self.applicant.pk if is_pending_application else self.lawyer.id,
            "paymentId": lambda: self.consultation.payment_id,
            "photoId": lambda: (
                replace_profile_photo(user=self.lawyer, upload=create_photo_upload()).photo_id
            ),
            "size": lambda: "thumbnail",
            "transferId": lambda: KeyTransferFactory(device=self.client_device).id,
        }
        return str(factories[name]())
