import asyncio
from contextlib import suppress

from django.conf import settings
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

RECOVERY_POLL_INTERVAL_SECONDS = 1

_outage_task: asyncio.Task[None] | None = None


async def wait_until_redis_outage_ends() -> None:
    """Return after the next outage. All callers in a process share one Redis connection."""
    global _outage_task
    if _outage_task is None or _outage_task.done():
        _outage_task = asyncio.create_task(_observe_outage())
    await asyncio.shield(_outage_task)


async def _observe_outage() -> None:
    async with Redis.from_url(
        settings.REDIS_URL, socket_timeout=None, socket_keepalive=True, retry=Retry(NoBackoff(), 0)
    ) as client:
        # Nothing writes to this list, so only a lost connection ends the call.
        with suppress(RedisError):
            await client.blpop([f"{settings.REDIS_KEY_PREFIX}:empty-list"])
        while not await _is_reachable(client):  # noqa: ASYNC110
            await asyncio.sleep(RECOVERY_POLL_INTERVAL_SECONDS)


async def _is_reachable(client: Redis) -> bool:
    try:
        return await client.ping()
    except RedisError:
        return False
