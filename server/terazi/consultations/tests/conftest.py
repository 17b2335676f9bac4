import pytest

from terazi.accounts.tests.factories import UserFactory
from terazi.consultations.choices import Status
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import NOW, build_booking
from terazi.lawyers.tests.factories import LawyerProfileFactory


class ParticipantApi:
    """Calls the endpoints of one consultation as one user."""

    def __init__(self, api_client, consultation):
        self._api_client = api_client
        self._path = f"/consultations/{consultation.id}"

    def get(self):
        return self._api_client.get(self._path)

    def post(self, action, **body):
        return self._api_client.post(f"{self._path}/{action}", body or None)


@pytest.fixture(autouse=True)
def _freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def lawyer():
    return LawyerProfileFactory(always_available=True)


@pytest.fixture
def hold(lawyer):
    return ConsultationFactory(lawyer=lawyer, status=Status.PAYMENT_PENDING)


@pytest.fixture
def post_booking(create_api_client, lawyer):
    """Return a function that books `lawyer`, as `client` or as a new client."""

    def post(client=None, **overrides):
        api_client = create_api_client(client or UserFactory())
        return api_client.post("/consultations", build_booking(lawyer, **overrides))

    return post


@pytest.fixture
def act_as_client(create_api_client):
    return lambda consultation: ParticipantApi(create_api_client(consultation.client), consultation)


@pytest.fixture
def act_as_lawyer(create_api_client):
    return lambda consultation: ParticipantApi(
        create_api_client(consultation.lawyer.user), consultation
    )
