from datetime import timedelta

import pytest
from celery import current_app
from django.db import OperationalError, connection
from django.utils import timezone

from terazi.consultations.tasks import enforce_record_retention, enqueue_due_payments
from terazi.core.scheduling import get_periodic_task_intervals

HEALTHY = {"database": True, "redis": True, "periodicTasks": True}


@pytest.fixture
def get_health(create_api_client):
    def send_request():
        response = create_api_client().get("/health")
        return response.status_code, response.json()

    return send_request


@pytest.fixture
def _advance_five_minutes_from_first_check(get_health, time_machine):
    get_health()
    time_machine.move_to(timezone.now() + timedelta(minutes=5))


def run_periodic_tasks(*, omitted_task):
    for task_name in get_periodic_task_intervals().keys() - {omitted_task.name}:
        current_app.tasks[task_name]()


def test_new_deployment_is_healthy(get_health):
    assert get_health() == (200, HEALTHY)


def test_database_failure_returns_503(get_health):
    def fail_query(*_):
        raise OperationalError("Connection refused.")

    with connection.execute_wrapper(fail_query):
        assert get_health() == (503, HEALTHY | {"database": False})


def test_unreachable_redis_returns_503(get_health, settings, unused_tcp_port):
    location = f"redis://127.0.0.1:{unused_tcp_port}"
    settings.CACHES = {"default": settings.CACHES["default"] | {"LOCATION": location}}

    assert get_health() == (503, HEALTHY | {"redis": False, "periodicTasks": False})


@pytest.mark.usefixtures("_advance_five_minutes_from_first_check")
class TestPeriodicTasks:
    def test_task_that_never_ran_returns_503(self, get_health):
        run_periodic_tasks(omitted_task=enqueue_due_payments)

        assert get_health() == (503, HEALTHY | {"periodicTasks": False})

    def test_task_that_is_not_due_yet_is_healthy(self, get_health):
        run_periodic_tasks(omitted_task=enforce_record_retention)

        assert get_health() == (200, HEALTHY)

    def test_tasks_that_stopped_return_503(self, get_health, time_machine):
        run_periodic_tasks(omitted_task=enforce_record_retention)

        time_machine.shift(timedelta(minutes=2))

        assert get_health() == (503, HEALTHY | {"periodicTasks": False})

    def test_overdue_task_is_named_in_the_log(self, get_health, caplog):
        get_health()

        assert enqueue_due_payments.name in caplog.text
