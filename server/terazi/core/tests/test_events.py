from uuid import uuid4

import pytest
from django.db import transaction

from terazi.core.events import publish_event

USER_ID = uuid4()

pytestmark = pytest.mark.django_db(transaction=True)


def test_event_is_sent_only_after_commit(published_events):
    with transaction.atomic():
        publish_event(user_ids=[USER_ID], event_type="example", data={})
        assert published_events == []

    assert [event.event_type for event in published_events] == ["example"]


def test_event_is_discarded_on_rollback(published_events):
    with transaction.atomic():
        publish_event(user_ids=[USER_ID], event_type="example", data={})
        transaction.set_rollback(True)

    assert published_events == []


def test_deleted_recipient_is_skipped(published_events):
    publish_event(user_ids=[None, USER_ID], event_type="example", data={})

    assert published_events[0].user_ids == {USER_ID}
