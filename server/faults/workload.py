from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import Event

from faults.booking_workload import BookingWorkload
from faults.chat_workload import ChatWorkload
from faults.polling import wait_until

MAX_ITERATION_COUNT = 4000
ITERATION_INTERVAL_SECONDS = 0.3


class Workload:
    """Repeats each operation in a thread of its own, from construction until `stop`."""

    def __init__(self, ports: list[int]) -> None:
        self.bookings = BookingWorkload(ports)
        self.chat = ChatWorkload(ports)
        operations = (
            self.bookings.book_consultation,
            self.chat.send_client_message,
            self.chat.send_lawyer_message,
            self.chat.upload_document,
        )
        self._iteration_counts = dict.fromkeys(operations, 0)
        self._stop_event = Event()
        executor = ThreadPoolExecutor(len(operations))
        self._futures = [
            executor.submit(self._repeat_operation, operation) for operation in operations
        ]

    def wait_for_progress(self) -> None:
        """Return once each operation has both started and completed after this call."""
        initial_counts = dict(self._iteration_counts)

        def has_progressed() -> bool:
            self._raise_thread_errors()
            return all(
                count >= initial_counts[operation] + 2
                for operation, count in self._iteration_counts.items()
            )

        wait_until(has_progressed)

    def stop(self) -> None:
        self._stop_event.set()
        for future in self._futures:
            future.result()

    def _repeat_operation(self, operation: Callable[[], None]) -> None:
        for _ in range(MAX_ITERATION_COUNT):
            operation()
            self._iteration_counts[operation] += 1
            if self._stop_event.wait(ITERATION_INTERVAL_SECONDS):
                return
        raise RuntimeError(f"{operation.__name__} reached max_count={MAX_ITERATION_COUNT}.")

    def _raise_thread_errors(self) -> None:
        for future in self._futures:
            if future.done():
                future.result()
