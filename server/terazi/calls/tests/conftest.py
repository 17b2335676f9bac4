from uuid import uuid4

import pytest

from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import NOW


@pytest.fixture
def consultation(time_machine):
    """A confirmed video consultation that starts now."""
    time_machine.move_to(NOW, tick=False)
    return ConsultationFactory(start=NOW)


@pytest.fixture
def post_join(create_api_client):
    def post(consultation, *, user=None, join_id=None):
        return create_api_client(user or consultation.client).post(
            f"/consultations/{consultation.id}/call-joins", {"id": join_id or uuid4()}
        )

    return post
