import logging

from django.core.cache import cache
from django.db import DatabaseError, connection
from redis import RedisError

from terazi.core.scheduling import list_overdue_task_names

logger = logging.getLogger(__name__)


def is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError as error:
        logger.error("The database is unreachable: %s", error)
        return False
    return True


def is_redis_writable() -> bool:
    try:
        cache.set("health-check", True)
    except RedisError as error:
        logger.error("Redis is not writable: %s", error)
        return False
    return True


def are_periodic_tasks_running() -> bool:
    """Requires Redis, which holds the time of each task's last run."""
    overdue_task_names = list_overdue_task_names()
    if overdue_task_names:
        logger.error("Periodic tasks are overdue: task_names=%s", overdue_task_names)
    return not overdue_task_names
