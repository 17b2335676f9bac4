import os
import signal

from django.conf import settings

from dev.fake_gateway import FakePaymentGateway

# While this file exists, the next capture kills its process.
CRASH_TRIGGER_PATH = settings.DATA_DIRECTORY / "crash-trigger"
# Holds the provider_ref of that capture.
CRASH_REPORT_PATH = settings.DATA_DIRECTORY / "crash-report"


class CrashingPaymentGateway(FakePaymentGateway):
    """Can kill the worker after a capture takes effect and before its result is recorded."""

    def capture(self, *, provider_ref: str, amount_kurus: int, idempotency_key: str) -> None:
        super().capture(
            provider_ref=provider_ref, amount_kurus=amount_kurus, idempotency_key=idempotency_key
        )
        try:
            CRASH_TRIGGER_PATH.unlink()
        except FileNotFoundError:
            return
        CRASH_REPORT_PATH.write_text(provider_ref)
        os.kill(os.getpid(), signal.SIGKILL)
