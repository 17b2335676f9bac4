import pytest

from faults.deployment import Deployment
from faults.workload import Workload


def pytest_addoption(parser):
    parser.addoption("--rounds", type=int, default=3, help="how often each fault is injected")


def pytest_generate_tests(metafunc):
    if "round_index" in metafunc.fixturenames:
        metafunc.parametrize("round_index", range(metafunc.config.option.rounds), scope="module")


@pytest.fixture(scope="session")
def deployment(django_db_blocker):
    with django_db_blocker.unblock(), Deployment().run_processes() as running_deployment:
        yield running_deployment


@pytest.fixture(scope="session")
def workload(deployment):
    running_workload = Workload([server.port for server in deployment.servers])
    try:
        running_workload.wait_for_progress()
        yield running_workload
    finally:
        running_workload.stop()


@pytest.fixture
def chat(workload):
    return workload.chat


@pytest.fixture
def bookings(workload):
    return workload.bookings
