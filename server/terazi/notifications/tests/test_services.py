from uuid import uuid4

import pytest
from django.utils import timezone

from terazi.accounts.tests.factories import UserFactory
from terazi.notifications.models import Notification
from terazi.notifications.services import (
    MESSAGE_NOTIFICATION_MIN_INTERVAL,
    notify_of_messages,
    notify_user,
    update_preferences,
)

KIND_BY_CATEGORY = {
    "status_changes": "confirmed",
    "reminders": "reminder_15_minutes",
    "messages": "message_received",
}


@pytest.mark.parametrize("category", KIND_BY_CATEGORY)
def test_disabled_category_suppresses_only_its_own_kinds(category):
    user = UserFactory()
    update_preferences(user=user, **{category: False})

    for kind in KIND_BY_CATEGORY.values():
        notify_user(user_id=user.id, kind=kind)

    stored_kinds = set(Notification.objects.values_list("kind", flat=True))
    assert set(KIND_BY_CATEGORY.values()) - stored_kinds == {KIND_BY_CATEGORY[category]}


def test_new_notification_is_published_to_its_user(
    published_events, django_capture_on_commit_callbacks
):
    user = UserFactory()

    with django_capture_on_commit_callbacks(execute=True):
        notify_user(user_id=user.id, kind="confirmed")

    [event] = published_events
    assert (event.user_ids, event.event_type) == ({user.id}, "notification.created")


def test_reminder_is_stored_once_per_consultation_and_user():
    fields = {"user_id": UserFactory().id, "kind": "reminder_24_hours", "consultation_id": uuid4()}

    notify_user(**fields)
    notify_user(**fields)

    assert Notification.objects.count() == 1


def test_messages_of_one_thread_notify_once_per_interval(time_machine):
    threads = {(UserFactory().id, uuid4())}

    notify_of_messages(threads)
    notify_of_messages(threads)
    assert Notification.objects.count() == 1

    time_machine.move_to(timezone.now() + MESSAGE_NOTIFICATION_MIN_INTERVAL)
    notify_of_messages(threads)
    assert Notification.objects.count() == 2


def test_message_of_another_thread_notifies_within_the_interval():
    user_id = UserFactory().id

    notify_of_messages({(user_id, uuid4())})
    notify_of_messages({(user_id, uuid4())})

    assert Notification.objects.count() == 2
