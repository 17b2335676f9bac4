from datetime import date

import factory
from django.utils import timezone

from terazi.accounts.models import CURRENT_CONSENT_VERSION, Language, Role, User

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
