"""Who may call each operation and send each socket frame, with an otherwise valid request."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import uuid4

from config.tests.scenario import ROLES_BY_ACTOR, Scenario
from terazi.accounts.tests.factories import PASSWORD, create_reauthentication_code
from terazi.accounts.tests.helpers import SIGN_UP_BODY
from terazi.calls.services import join_call
from terazi.consultations.choices import Status
from terazi.documents.tests.factories import build_upload, get_or_create_key
from terazi.encryption.tests.factories import generate_base64, generate_key_bundle
from terazi.lawyers.tests.photos import create_photo_upload
from terazi.messaging.tests.factories import MessageFactory, build_send_data

ANYONE = set(ROLES_BY_ACTOR)
SIGNED_IN = ANYONE - {"anonymous", "deleted_user"}
CLIENTS = {"client", "other_client"}
LAWYERS = {"lawyer", "other_lawyer", "unverified_lawyer"}
PARTICIPANTS = {"client", "lawyer"}

NEW_PASSWORD = "violet-lantern-orchard"
IN_PROGRESS = {"status": Status.IN_PROGRESS, "starts_in": timedelta(minutes=-31)}
PENDING = {"status": Status.PENDING_CONFIRMATION}


@dataclass
class Rule:
    allowed_actors: set[str]
    body: dict | Callable[[Scenario], dict] | None = None
    scenario_options: dict = field(default_factory=dict)

    def build_body(self, scenario):
        return self.body(scenario) if callable(self.body) else self.body


def build_id(_scenario):
    return {"id": str(uuid4())}


def build_photo(_scenario):
    return {"photo": create_photo_upload()}


def build_credentials(scenario):
    return {"emailOrPhone": scenario.client.email, "password": PASSWORD}


def build_sign_up_code(scenario):
    fields = {
        "role": "client",
        "password_hash": "!",
        "birth_date": "1990-05-17",
        "consent_version": "",
    }
    return scenario.create_code("sign_up", sign_up_fields=fields)


def build_password_reset(scenario):
    return scenario.create_code("password_reset", user=scenario.client) | {"password": NEW_PASSWORD}


def build_reauthentication(scenario):
    return create_reauthentication_code(scenario.user)


def build_contact_change(scenario):
    return build_reauthentication(scenario) | {"emailOrPhone": "new@example.com"}


def build_contact_code(scenario):
    return scenario.create_code("contact_change", user=scenario.user)


def build_decision(scenario):
    return {"version": scenario.applicant.application_version, "reason": "Illegible photo"}


def build_booking(scenario):
    return build_id(scenario) | {
        "lawyerId": str(scenario.lawyer.id),
        "area": "tenancy",
        "type": "video",
        "mode": "scheduled",
        "start": scenario.get_open_slot().isoformat(),
        "feeKurus": scenario.lawyer.lawyer_profile.video_fee_kurus,
    }


def build_key(scenario):
    return build_id(scenario) | {"publicKey": generate_base64(32)}


def build_key_backup(scenario):
    key_id = str(get_or_create_key(scenario.user).id)
    return build_id(scenario) | generate_key_bundle() | {"keyId": key_id, "method": "code"}


def build_transfer_approval(scenario):
    return generate_key_bundle() | {"senderKeyId": str(get_or_create_key(scenario.user).id)}


def build_key_ids(scenario):
    recipient = scenario.client if scenario.actor == "lawyer" else scenario.lawyer
    return {
        "senderKeyId": str(get_or_create_key(scenario.user).id),
        "recipientKeyId": str(get_or_create_key(recipient).id),
    }


def build_document(scenario):
    return build_upload(scenario.consultation, **build_key_ids(scenario))


def build_message(scenario):
    return build_send_data(scenario.consultation, **build_key_ids(scenario))


def build_receipt(scenario):
    message = MessageFactory(consultation=scenario.consultation)
    return {"consultationId": str(message.consultation_id), "sequence": message.sequence}


def build_call_frame(scenario):
    """An outsider presents the client's valid call token."""
    token_owner = scenario.user if scenario.actor in PARTICIPANTS else scenario.client
    consultation_id = scenario.consultation.id
    join = join_call(consultation_id=consultation_id, user_id=token_owner.id, join_id=uuid4())
    return generate_key_bundle() | {
        "consultationId": str(consultation_id),
        "token": join.token,
        "isConnected": False,
    }


OPERATION_RULES = {
    # Accounts
    "signUp": Rule(ANYONE, SIGN_UP_BODY),
    "confirmSignUp": Rule(ANYONE, build_sign_up_code),
    "resendCode": Rule(ANYONE),
    "signIn": Rule(ANYONE, build_credentials),
    "signOut": Rule(SIGNED_IN),
    "requestPasswordReset": Rule(ANYONE, build_credentials),
    "confirmPasswordReset": Rule(ANYONE, build_password_reset),
    "requestReauthentication": Rule(SIGNED_IN),
    "getCurrentUser": Rule(SIGNED_IN),
    "updateCurrentUser": Rule(SIGNED_IN, {"language": "tr"}),
    "deleteAccount": Rule(SIGNED_IN, {"password": PASSWORD}),
    "exportAccount": Rule(SIGNED_IN),
    "recordConsent": Rule(SIGNED_IN, {"privacyNoticeRead": True, "termsAccepted": True}),
    "changePassword": Rule(SIGNED_IN, {"currentPassword": PASSWORD, "password": NEW_PASSWORD}),
    "requestContactChange": Rule(SIGNED_IN, build_contact_change),
    "confirmContactChange": Rule(SIGNED_IN, build_contact_code),
    "listDevices": Rule(SIGNED_IN),
    "signOutOtherDevices": Rule(SIGNED_IN),
    "signOutDevice": Rule({"client"}),
    "getOperator": Rule(ANYONE),
    # Encryption
    "getAccountKeys": Rule(CLIENTS | LAWYERS),
    "createKey": Rule(CLIENTS | LAWYERS, build_key),
    "createKeyBackup": Rule(CLIENTS | LAWYERS, build_key_backup),
    "removeKeyBackup": Rule({"client"}, build_reauthentication),
    "createKeyTransfer": Rule(CLIENTS | LAWYERS, build_id),
    "getKeyTransfer": Rule({"client"}),
    "deleteKeyTransfer": Rule({"client"}),
    "approveKeyTransfer": Rule({"client"}, build_transfer_approval),
    # Lawyers
    "listLawyers": Rule(SIGNED_IN),
    "getLawyer": Rule(SIGNED_IN),
    "listSlots": Rule(SIGNED_IN),
    "getLawyerPhoto": Rule(ANYONE),
    "getProfileChoices": Rule(SIGNED_IN),
    "getLawyerProfile": Rule(LAWYERS),
    "updateLawyerProfile": Rule(LAWYERS, {"city": "Ankara"}),
    "uploadProfilePhoto": Rule(LAWYERS, build_photo),
    "deleteProfilePhoto": Rule(LAWYERS),
    "getAvailability": Rule(LAWYERS),
    "updateAvailability": Rule(LAWYERS, {"blocks": []}),
    # Verification
    "listOwnVerificationFiles": Rule(LAWYERS),
    "uploadVerificationFile": Rule(LAWYERS, build_photo),
    "submitApplication": Rule(LAWYERS),
    "listApplications": Rule({"verifier"}),
    "getApplication": Rule({"verifier"}),
    "getVerificationFile": Rule({"verifier"}),
    "approveApplication": Rule({"verifier"}, build_decision),
    "rejectApplication": Rule({"verifier"}, build_decision),
    "revokeVerification": Rule({"verifier"}, {"reason": "Suspended by the bar"}),
    "listVerificationDecisions": Rule({"verifier"}),
    # Consultations
    "listConsultations": Rule(CLIENTS | LAWYERS),
    "createConsultation": Rule(CLIENTS, build_booking),
    "getConsultation": Rule(PARTICIPANTS),
    "payForConsultation": Rule({"client"}, scenario_options={"status": Status.PAYMENT_PENDING}),
    "confirmConsultation": Rule({"lawyer"}, scenario_options=PENDING),
    "declineConsultation": Rule({"lawyer"}, scenario_options=PENDING),
    "cancelConsultation": Rule(PARTICIPANTS),
    "rescheduleConsultation": Rule({"client"}, build_booking),
    "completeConsultation": Rule(PARTICIPANTS, scenario_options=IN_PROGRESS),
    "refundConsultation": Rule({"lawyer"}, scenario_options={"status": Status.COMPLETED}),
    # Payments. Only the gateway can sign a callback.
    "listPayments": Rule(CLIENTS | LAWYERS),
    "listMonthlyTotals": Rule(CLIENTS | LAWYERS),
    "getPayment": Rule(PARTICIPANTS),
    "receivePaymentCallback": Rule(set()),
    # Messages, documents and calls
    "listMessages": Rule(PARTICIPANTS),
    "listUnreadThreads": Rule(SIGNED_IN),
    "listDocuments": Rule(PARTICIPANTS),
    "uploadDocument": Rule(PARTICIPANTS, build_document),
    "downloadDocument": Rule(PARTICIPANTS),
    "createCallJoin": Rule(PARTICIPANTS, build_id, IN_PROGRESS),
    # Notifications
    "listNotifications": Rule(SIGNED_IN),
    "getUnreadNotificationCount": Rule(SIGNED_IN),
    "markNotificationsRead": Rule(SIGNED_IN),
    "getNotificationPreferences": Rule(SIGNED_IN),
    "updateNotificationPreferences": Rule(SIGNED_IN, {"reminders": False}),
    # Operations
    "getHealth": Rule(ANYONE),
}

FRAME_RULES = {
    "presence": Rule(SIGNED_IN, {}),
    "presence.watch": Rule(SIGNED_IN, {"area": "family"}),
    "message.send": Rule(PARTICIPANTS, build_message),
    "message.delivered": Rule(PARTICIPANTS, build_receipt),
    "message.read": Rule(PARTICIPANTS, build_receipt),
    "call.signal": Rule(PARTICIPANTS, build_call_frame, IN_PROGRESS),
    "call.heartbeat": Rule(PARTICIPANTS, build_call_frame, IN_PROGRESS),
}
