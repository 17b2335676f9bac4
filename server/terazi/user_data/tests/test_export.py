from django.apps import apps
from knox.models import AuthToken

from terazi.accounts.models import User

EXPORT_KEYS_BY_MODEL = {
    "accounts.ConfirmationCode": "confirmationCodes",
    "accounts.Device": "devices",
    "accounts.User": "account",
    "calls.CallParticipant": "calls",
    "consultations.Consultation": "consultations",
    "documents.Document": "documents",
    "encryption.EncryptionKey": "encryptionKeys",
    "encryption.KeyBackup": "keyBackups",
    "encryption.KeyTransfer": "keyTransfers",
    "knox.AuthToken": "devices",
    "lawyers.AvailabilityBlock": "availability",
    "lawyers.LawyerProfile": "lawyerProfile",
    "messaging.Message": "messages",
    "notifications.Notification": "notifications",
    "notifications.NotificationPreferences": "notificationPreferences",
    "payments.Payment": "payments",
    "verification.VerificationDecision": "verificationDecisions",
    "verification.VerificationFile": "verificationFiles",
    "verification.VerificationFileAccess": "verificationFileAccesses",
}


def refers_to_user(model):
    related_models = {field.related_model for field in model._meta.fields} - {None, model}
    return model is User or any(refers_to_user(related) for related in related_models)


def test_every_model_that_refers_to_a_user_has_an_export_key():
    model_labels = {model._meta.label for model in apps.get_models() if refers_to_user(model)}

    assert model_labels == EXPORT_KEYS_BY_MODEL.keys()


def test_export_has_content_from_every_model(create_api_client, consultation):
    export = create_api_client(consultation.lawyer.user).get("/me/export").json()

    assert [key for key in EXPORT_KEYS_BY_MODEL.values() if not export.get(key)] == []


def test_export_omits_credential_hashes(create_api_client, consultation):
    user = consultation.client

    export_text = create_api_client(user).get("/me/export").text

    assert user.password not in export_text
    assert AuthToken.objects.filter(user=user).first().digest not in export_text
