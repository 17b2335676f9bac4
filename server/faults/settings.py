"""Settings of the fault tests and of the processes that they start, which inherit the ports."""

import os

from dev.server_processes import HOST, find_free_port, get_isolated_environment

REDIS_PORT = int(os.environ.setdefault("FAULTS_REDIS_PORT", str(find_free_port())))
SMTP_PORT = int(os.environ.setdefault("FAULTS_SMTP_PORT", str(find_free_port())))
os.environ.update(
    get_isolated_environment("faults"),
    REDIS_URL=f"redis://{HOST}:{REDIS_PORT}/0",
    EMAIL_HOST=HOST,
    EMAIL_PORT=str(SMTP_PORT),
    EMAIL_USE_TLS="false",
    PAYMENT_GATEWAY="faults.gateway.CrashingPaymentGateway",
    PUSH_SENDER="terazi.notifications.push_senders.MailOrSmsPushSender",
)

from dev.settings import *  # noqa: E402, F403
from dev.settings import RATE_LIMITS  # noqa: E402

EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
# A few accounts generate the whole workload.
RATE_LIMITS = {scope: (100 * count, window) for scope, (count, window) in RATE_LIMITS.items()}
