from datetime import timedelta
from unittest.mock import patch

import pytest
from celery import current_app
from django.utils import timezone

from terazi.core.scheduling import get_last_run_time, get_periodic_task_intervals, periodic_task

INTERVAL = timedelta(seconds=5)


@pytest.fixture(autouse=True)
def _restore_beat_schedule():
    get_periodic_task_intervals()
    with patch.dict(current_app.conf.beat_schedule):
        yield


def test_periodic_task_is_added_to_the_beat_schedule():
    @periodic_task(interval=INTERVAL)
    def do_nothing():
        pass

    assert get_periodic_task_intervals()[do_nothing.name] == INTERVAL


def test_successful_run_is_recorded(time_machine):
    time_machine.move_to(timezone.now(), tick=False)

    @periodic_task(interval=INTERVAL)
    def complete_run():
        pass

    complete_run()

    assert get_last_run_time(complete_run.name) == timezone.now()


def test_failed_run_is_not_recorded():
    @periodic_task(interval=INTERVAL)
    def fail_run():
        raise RuntimeError

    with pytest.raises(RuntimeError):
        fail_run()

    assert get_last_run_time(fail_run.name) is None
