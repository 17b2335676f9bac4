import pytest

from terazi.consultations.tests.factories import ConsultationFactory


@pytest.fixture
def consultation():
    return ConsultationFactory()


@pytest.fixture
def lawyer(consultation):
    return consultation.lawyer.user
