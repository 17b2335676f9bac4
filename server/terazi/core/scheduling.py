from collections.abc import Callable
from datetime import datetime, timedelta
from functools import wraps
from typing import Any

from celery import Task, current_app, shared_task
from django.core.cache import cache
from django.db import transaction
from django.utils import timezone
from django.utils.module_loading import autodiscover_modules

# A queued run is discarded after this delay, so that runs do not accumulate without a worker.
PERIODIC_TASK_MAX_QUEUE_DELAY = timedelta(minutes=1)
LAST_RUN_RETENTION = timedelta(days=7)
FIRST_CHECK_KEY = "first-overdue-check"


def enqueue_on_commit(task: Task, **task_arguments: Any) -> None:
    """Queue `task` once the current transaction commits. A broker failure is logged, not raised."""
    transaction.on_commit(lambda: task.delay(**task_arguments), robust=True)


def periodic_task(*, interval: timedelta) -> Callable[[Callable[[], object]], Task]:
    """Make a Celery task that beat runs every `interval` and that records its last success."""

    def register_task(function: Callable[[], object]) -> Task:
        task_name = f"{function.__module__}.{function.__name__}"
        current_app.conf.beat_schedule[task_name] = {
            "task": task_name,
            "schedule": interval,
            "options": {"expires": (interval + PERIODIC_TASK_MAX_QUEUE_DELAY).total_seconds()},
        }

        @shared_task(name=task_name)
        @wraps(function)
        def run_task() -> None:
            function()
            cache.set(
                _get_last_run_key(task_name), timezone.now(), LAST_RUN_RETENTION.total_seconds()
            )

        return run_task

    return register_task


def get_periodic_task_intervals() -> dict[str, timedelta]:
    """Return the interval of every app's periodic tasks, by task name."""
    autodiscover_modules("tasks")
    return {name: entry["schedule"] for name, entry in current_app.conf.beat_schedule.items()}


def get_last_run_time(task_name: str) -> datetime | None:
    return cache.get(_get_last_run_key(task_name))


def list_overdue_task_names() -> list[str]:
    """Return the periodic tasks that have missed two runs, allowing for their time in the queue.

    A task with no recorded run, as after Redis restarts empty, is timed from the first call.
    """
    now = timezone.now()
    cache.add(FIRST_CHECK_KEY, now, LAST_RUN_RETENTION.total_seconds())
    first_call_time = cache.get(FIRST_CHECK_KEY, now)
    return [
        task_name
        for task_name, interval in get_periodic_task_intervals().items()
        if now - (get_last_run_time(task_name) or first_call_time)
        > 2 * interval + PERIODIC_TASK_MAX_QUEUE_DELAY
    ]


def _get_last_run_key(task_name: str) -> str:
    return f"last-run:{task_name}"
