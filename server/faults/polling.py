import time
from collections.abc import Callable
from typing import TypeVar

# Covers several doublings of the server's retry delays.
TIMEOUT_SECONDS = 300
POLL_INTERVAL_SECONDS = 0.2

Result = TypeVar("Result")


def wait_until(get_result: Callable[[], Result | None]) -> Result:
    """Return the first truthy value of `get_result`, or raise TimeoutError."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition is false after timeout_seconds={TIMEOUT_SECONDS}.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
