from uuid import uuid4

import factory
from django.utils import timezone

from terazi.accounts.models import Role
from terazi.accounts.tests.factories import UserFactory
from terazi.payments.models import Payment, PaymentStatus


class PaymentFactory(factory.django.DjangoModelFactory):
    """A payment row alone. ConsultationFactory also creates its consultation and ledger entry."""

    class Meta:
        model = Payment

    consultation_id = factory.LazyFunction(uuid4)
    payer = factory.SubFactory(UserFactory)
    payee = factory.SubFactory(UserFactory, role=Role.LAWYER)
    amount_kurus = 150_000
    status = PaymentStatus.CAPTURED
    transacted_at = factory.LazyFunction(timezone.now)
