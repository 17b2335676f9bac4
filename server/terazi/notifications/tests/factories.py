import factory

from terazi.accounts.tests.factories import UserFactory
from terazi.notifications.models import Notification, NotificationKind


class NotificationFactory(factory.django.DjangoModelFactory):
    """An unread notification whose push is due."""

    class Meta:
        model = Notification

    user = factory.SubFactory(UserFactory)
    kind = NotificationKind.CONFIRMED
