from datetime import time

import factory
from django.utils import timezone

from terazi.accounts.models import Role
from terazi.accounts.tests.factories import UserFactory
from terazi.lawyers.choices import Area, VerificationStatus
from terazi.lawyers.models import AvailabilityBlock, LawyerProfile


class LawyerProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = LawyerProfile
        skip_postgeneration_save = True

    class Params:
        is_present = factory.Trait(online=True, last_seen=factory.LazyFunction(timezone.now))

    user = factory.SubFactory(UserFactory, role=Role.LAWYER)
    display_name = "Elif Karaca"
    areas = factory.List([Area.TENANCY, Area.FAMILY])
    city = "İstanbul"
    languages = factory.List(["tr", "en"])
    bar_association = "İstanbul Barosu"
    registry_no = factory.Sequence(lambda index: str(10_000 + index))
    admitted_year = 2014
    verification = VerificationStatus.VERIFIED
    submitted_at = factory.LazyFunction(timezone.now)
    video_fee_kurus = 150_000
    voice_fee_kurus = 120_000
    message_fee_kurus = 80_000

    @factory.post_generation
    def always_available(self, create, is_always_available):
        if create and is_always_available:
            for weekday in range(7):
                self.blocks.create(weekday=weekday, start=time(0), end=time(0))


class AvailabilityBlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AvailabilityBlock

    lawyer = factory.SubFactory(LawyerProfileFactory)
    weekday = 0
    start = time(9)
    end = time(17)
