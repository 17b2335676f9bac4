from uuid import uuid4

import pytest

from terazi.accounts.models import Device, FailedCodeAttempt, Role
from terazi.accounts.tests.factories import UserFactory, create_reauthentication_code
from terazi.accounts.tokens import create_token
from terazi.calls.models import CallParticipant
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.documents.tests.factories import DocumentFactory
from terazi.encryption.tests.factories import KeyBackupFactory, KeyTransferFactory
from terazi.lawyers.tests.photos import create_photo_upload
from terazi.messaging.tests.factories import MessageFactory
from terazi.notifications.models import NotificationPreferences
from terazi.notifications.tests.factories import NotificationFactory
from terazi.verification.models import VerificationFileAccess
from terazi.verification.services import approve_application
from terazi.verification.tests.factories import create_application


@pytest.fixture
def lawyer(create_api_client):
    profile = create_application(
        always_available=True, display_name="Elif Karaca", user__full_name="Elif Karaca"
    )
    create_api_client(profile.user).put(
        "/me/lawyer-profile/photo", {"photo": create_photo_upload()}, format="multipart"
    )
    profile.refresh_from_db()
    verifier = UserFactory(role=Role.VERIFIER, full_name="Selin Aksoy")
    VerificationFileAccess.objects.create(lawyer=profile, verifier=verifier, kind="id_card")
    approve_application(
        verifier=verifier, lawyer_id=profile.pk, version=profile.application_version
    )
    return profile.user


@pytest.fixture
def consultation(lawyer):
    """A confirmed consultation whose lawyer has a row in every model that refers to a user."""
    consultation = ConsultationFactory(lawyer=lawyer.lawyer_profile)
    for user in (consultation.client, lawyer):
        create_token(user=user)
        create_reauthentication_code(user)
        FailedCodeAttempt.objects.create(email_or_phone=user.email)
        KeyBackupFactory(key__user=user)
        KeyTransferFactory(device=Device.objects.filter(token__user=user).first())
        NotificationFactory(user=user)
        NotificationPreferences.objects.create(user=user)
        CallParticipant.objects.create(consultation=consultation, user=user, join_id=uuid4())
    MessageFactory(consultation=consultation)
    DocumentFactory(consultation=consultation)
    return consultation
