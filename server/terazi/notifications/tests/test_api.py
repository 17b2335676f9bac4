import pytest

from terazi.accounts.tests.factories import UserFactory
from terazi.notifications.models import Notification
from terazi.notifications.tests.factories import NotificationFactory

PREFERENCES_PATH = "/me/notification-preferences"


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def api_client(create_api_client, user):
    return create_api_client(user)


def test_list_has_own_notifications_newest_first(api_client, user):
    older, newer = NotificationFactory.create_batch(2, user=user)
    NotificationFactory()

    rows = api_client.get("/notifications").json()["results"]

    assert [row["id"] for row in rows] == [str(newer.id), str(older.id)]


def test_list_takes_one_query_after_authentication(api_client, user, django_assert_num_queries):
    NotificationFactory.create_batch(3, user=user)

    with django_assert_num_queries(2):
        api_client.get("/notifications")


def test_unread_count_omits_read_and_other_users_notifications(api_client, user):
    NotificationFactory(user=user)
    NotificationFactory(user=user, is_read=True)
    NotificationFactory()

    assert api_client.get("/notifications/unread-count").json() == {"count": 1}


def test_marking_by_id_leaves_the_others_unread(api_client, user):
    first, second = NotificationFactory.create_batch(2, user=user)

    api_client.post("/notifications/read", {"ids": [first.id]})

    assert Notification.objects.get(is_read=False) == second


def test_marking_all_leaves_other_users_notifications_unread(api_client, user):
    NotificationFactory.create_batch(2, user=user)
    other_notification = NotificationFactory()

    api_client.post("/notifications/read")

    assert Notification.objects.get(is_read=False) == other_notification


def test_every_category_is_enabled_by_default(api_client):
    expected = {"statusChanges": True, "reminders": True, "messages": True}

    assert api_client.get(PREFERENCES_PATH).json() == expected


def test_patch_keeps_the_other_preferences(api_client):
    api_client.patch(PREFERENCES_PATH, {"statusChanges": False})
    api_client.patch(PREFERENCES_PATH, {"messages": False})

    expected = {"statusChanges": False, "reminders": True, "messages": False}
    assert api_client.get(PREFERENCES_PATH).json() == expected
