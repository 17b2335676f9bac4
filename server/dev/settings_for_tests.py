"""pytest settings. Runs with different TEST_INSTANCE values share no database or Redis key."""

import os

TEST_INSTANCE = os.environ.get("TEST_INSTANCE", "0")
XDIST_WORKER = os.environ.get("PYTEST_XDIST_WORKER", "main")
os.environ["REDIS_KEY_PREFIX"] = f"terazi-test-{TEST_INSTANCE}-{XDIST_WORKER}"

from dev.settings import *  # noqa: E402, F403
from dev.settings import DATABASES  # noqa: E402

# pytest-django appends the xdist worker to this name.
DATABASES["default"]["TEST"] = {"NAME": f"terazi_test_{TEST_INSTANCE}"}

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
