"""Development settings: production settings with local defaults and fake external services."""

import base64
import os
from pathlib import Path

ENVIRONMENT_DEFAULTS = {
    "SECRET_KEY": "terazi-development-secret-key",
    "PUBLIC_URL": "http://127.0.0.1:8000",
    "ALLOWED_HOSTS": "*",
    "DATA_DIRECTORY": str(Path(__file__).resolve().parents[1] / "var" / "dev"),
    "DATABASE_URL": "postgres://localhost/terazi",
    "REDIS_URL": "redis://localhost:6379/0",
    "REDIS_KEY_PREFIX": "terazi-dev",
    "LOG_LEVEL": "WARNING",
    "EMAIL_HOST": "localhost",
    "DEFAULT_FROM_EMAIL": "Terazi <no-reply@example.com>",
    "PAYMENT_GATEWAY": "dev.fake_gateway.FakePaymentGateway",
    "PUSH_SENDER": "dev.fake_push.FakePushSender",
    "SMS_SENDER": "dev.fake_sms.FakeSmsSender",
    "VERIFICATION_FILE_KEY": base64.b64encode(bytes(range(32))).decode(),
    "PASSKEY_DOMAIN": "localhost",
    "OPERATOR_NAME": "Örnek Teknoloji A.Ş.",
    "OPERATOR_ADDRESS": "Örnek Mahallesi, Deneme Sokak No: 1, Kadıköy, İstanbul",
    "OPERATOR_EMAIL": "destek@example.com",
}
for name, value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(name, value)

from config.settings import *  # noqa: E402, F403
from config.settings import DATA_DIRECTORY, INSTALLED_APPS, MIDDLEWARE  # noqa: E402

DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"
EMAIL_BACKEND = "dev.fake_mail.FakeEmailBackend"
SECURE_SSL_REDIRECT = False

# The browser preview is served from another local port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["Retry-After", "X-Request-Id", "X-Server-Time"]
