from datetime import date
from uuid import uuid4

import factory
from django.utils import timezone

from terazi.accounts.code_delivery import hash_code
from terazi.accounts.models import (
    CURRENT_CONSENT_VERSION,
    CodePurpose,
    ConfirmationCode,
    Language,
    Role,
    User,
)

PASSWORD = "correct-horse-battery"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    role = Role.CLIENT
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password = factory.django.Password(PASSWORD)
    full_name = "Deniz Yılmaz"
    language = Language.ENGLISH
    birth_date = date(1990, 5, 17)
    consent_version = CURRENT_CONSENT_VERSION
    consent_at = factory.LazyFunction(timezone.now)


def create_reauthentication_code(user):
    """Return the request fields of a valid, unused reauthentication code of `user`."""
    code_id, code = uuid4(), "123456"
    ConfirmationCode.objects.create(
        id=code_id,
        purpose=CodePurpose.REAUTHENTICATION,
        email_or_phone=user.email_or_phone,
        language=user.language,
        user=user,
        code_hash=hash_code(code_id=code_id, code=code),
        next_send_at=None,
    )
    return {"codeId": str(code_id), "code": code}
