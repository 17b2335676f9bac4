from datetime import timedelta

import factory
from django.utils import timezone

from dev.sample_consultations import create_sample_consultation
from terazi.accounts.tests.factories import UserFactory
from terazi.consultations.choices import Status
from terazi.consultations.models import Consultation
from terazi.lawyers.tests.factories import LawyerProfileFactory


class ConsultationFactory(factory.django.DjangoModelFactory):
    """A consultation whose timeline, payment and ledger entry agree with its status."""

    class Meta:
        model = Consultation

    client = factory.SubFactory(UserFactory)
    lawyer = factory.SubFactory(LawyerProfileFactory)
    status = Status.CONFIRMED
    start = factory.LazyFunction(lambda: timezone.now() + timedelta(days=2))

    @classmethod
    def _create(cls, model_class, *, lawyer, **fields):
        return create_sample_consultation(lawyer_id=lawyer.pk, **fields)
