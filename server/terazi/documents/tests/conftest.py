import pytest

from terazi.consultations.tests.factories import ConsultationFactory


@pytest.fixture
def consultation():
    return ConsultationFactory()


@pytest.fixture
def list_stored_files(settings):
    return lambda: list(settings.MEDIA_ROOT.glob("documents/*"))
