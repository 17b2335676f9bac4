"""Production settings, read from the environment."""

import os
from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def get_required_variable(name: str) -> str:
    if value := os.environ.get(name):
        return value
    raise ImproperlyConfigured(f"Set the {name} environment variable.")


SECRET_KEY = get_required_variable("SECRET_KEY")
PUBLIC_URL = get_required_variable("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])
DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", default="/var/lib/terazi"))

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "drf_standardized_errors",
    "knox",
    "terazi.core",
    "terazi.accounts",
    "terazi.files",
    "terazi.lawyers",
    "terazi.payments",
    "terazi.encryption",
    "terazi.notifications",
    "terazi.consultations",
    "terazi.lawyer_directory",
    "terazi.verification",
    "terazi.messaging",
    "terazi.documents",
    "terazi.calls",
    "terazi.user_data",
    "terazi.realtime",
    "terazi.legal",
    "terazi.health",
]
MIDDLEWARE = [
    "terazi.core.middleware.RequestMetadataMiddleware",
    "django.middleware.security.SecurityMiddleware",
]
ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

LANGUAGE_CODE = "en"
LANGUAGES = [("tr", "Türkçe"), ("en", "English")]
TIME_ZONE = "UTC"

# PostgreSQL

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_MAX_AGE"] = 0
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Redis. Pub/sub ignores the database number, so only the prefix separates two deployments.

REDIS_URL = get_required_variable("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="terazi")
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": f"{REDIS_KEY_PREFIX}:cache",
    }
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": f"{REDIS_KEY_PREFIX}:channels"},
    }
}
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:"}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE_FILENAME = str(DATA_DIRECTORY / "celerybeat-schedule")

# File storage

MEDIA_ROOT = DATA_DIRECTORY / "files"
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}
}
if S3_BUCKET := env.str("S3_BUCKET", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET,
            "endpoint_url": get_required_variable("S3_ENDPOINT_URL"),
            "access_key": get_required_variable("S3_ACCESS_KEY"),
            "secret_key": get_required_variable("S3_SECRET_KEY"),
            "region_name": env.str("S3_REGION", default="us-east-1"),
            # By default a download is held in memory, whatever its size.
            "max_memory_size": 1024 * 1024,
        },
    }

# Transport security

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
# Clickjacking (W002) and CSRF (W003) require cookie credentials; this server sets no cookie.
SILENCED_SYSTEM_CHECKS = ["security.W002", "security.W003"]

# Forwarding headers are ignored unless this many reverse proxies are known to set them.
TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
if TRUSTED_PROXY_COUNT:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")

# Limits

MAX_JSON_BODY_SIZE_BYTES = 256 * 1024
MAX_UPLOAD_BODY_SIZE_BYTES = 26 * 1024 * 1024
MAX_JSON_DEPTH = 16
RATE_LIMITS = {
    # Counted in PostgreSQL.
    "sign_in": (300, timedelta(minutes=1)),
    "password_attempts": (20, timedelta(minutes=15)),
    "codes": (60, timedelta(minutes=1)),
    "codes_per_address": (10, timedelta(hours=1)),
    # Counted in Redis.
    "keys": (30, timedelta(minutes=1)),
    "exports": (30, timedelta(minutes=1)),
    "bookings": (120, timedelta(minutes=1)),
    "uploads": (60, timedelta(minutes=1)),
    "socket_frames": (1200, timedelta(minutes=1)),
}

# Authentication

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator",
        "OPTIONS": {"user_attributes": ["email", "phone"]},
    },
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
KNOX_TOKEN_MODEL = "knox.AuthToken"
REST_KNOX = {
    "AUTH_HEADER_PREFIX": "Bearer",
    "TOKEN_TTL": timedelta(days=30),
    "AUTO_REFRESH": True,
    "MIN_REFRESH_INTERVAL": int(timedelta(hours=1).total_seconds()),
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["terazi.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["terazi.core.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["terazi.core.json.JsonRenderer"],
    "DEFAULT_PAGINATION_CLASS": "terazi.core.pagination.CursorPagination",
    "DEFAULT_THROTTLE_CLASSES": ["terazi.core.rate_limits.ScopedWriteThrottle"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    # Leaves ISO 8601 formatting to the renderer, which is faster.
    "DATETIME_FORMAT": None,
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "URL_FORMAT_OVERRIDE": None,
}
DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_FORMATTER_CLASS": "terazi.core.errors.ErrorFormatter",
    "EXCEPTION_HANDLER_CLASS": "terazi.core.error_handler.ErrorHandler",
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Terazi API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "RoleEnum": "terazi.accounts.models.Role",
        "SignUpRoleEnum": "terazi.accounts.models.SIGN_UP_ROLES",
        "LanguageEnum": "terazi.accounts.models.Language",
        "AreaEnum": "terazi.lawyers.choices.Area",
        "ConsultationActionEnum": "terazi.consultations.choices.Action",
        "ConsultationModeEnum": "terazi.consultations.choices.Mode",
        "ConsultationStatusEnum": "terazi.consultations.choices.Status",
        "ConsultationTypeEnum": "terazi.lawyers.choices.ConsultationType",
        "NotificationKindEnum": "terazi.notifications.models.NotificationKind",
        "PaymentStatusEnum": "terazi.payments.models.PaymentStatus",
        "BackupMethodEnum": "terazi.encryption.models.BackupMethod",
        "StoredBackupMethodEnum": "terazi.encryption.models.STORED_BACKUP_METHODS",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "terazi.core.openapi.convert_names_to_camel_case",
        "terazi.core.openapi.add_error_responses",
    ],
}

# External services

EMAIL_HOST = get_required_variable("EMAIL_HOST")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=True)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = get_required_variable("DEFAULT_FROM_EMAIL")

PAYMENT_GATEWAY = get_required_variable("PAYMENT_GATEWAY")
SMS_SENDER = get_required_variable("SMS_SENDER")
PUSH_SENDER = env.str(
    "PUSH_SENDER", default="terazi.notifications.push_senders.MailOrSmsPushSender"
)

VERIFICATION_FILE_KEY = get_required_variable("VERIFICATION_FILE_KEY")  # 32 bytes, base64
TURN_URLS = env.list("TURN_URLS", default=[])
TURN_SECRET = get_required_variable("TURN_SECRET") if TURN_URLS else ""
PASSKEY_DOMAIN = env.str("PASSKEY_DOMAIN", default=urlsplit(PUBLIC_URL).hostname)
PASSKEY_APPLE_APP_IDS = env.list("PASSKEY_APPLE_APP_IDS", default=[])
PASSKEY_ANDROID_PACKAGE = env.str("PASSKEY_ANDROID_PACKAGE", default="app.terazi")
PASSKEY_ANDROID_CERT_FINGERPRINTS = env.list("PASSKEY_ANDROID_CERT_FINGERPRINTS", default=[])

# The data controller that the legal texts and the app's Settings screen name.

OPERATOR_NAME = get_required_variable("OPERATOR_NAME")
OPERATOR_ADDRESS = get_required_variable("OPERATOR_ADDRESS")
OPERATOR_EMAIL = get_required_variable("OPERATOR_EMAIL")
OPERATOR_MERSIS_NUMBER = env.str("OPERATOR_MERSIS_NUMBER", default="")
OPERATOR_KEP_ADDRESS = env.str("OPERATOR_KEP_ADDRESS", default="")

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"request_id": {"()": "terazi.core.logging.RequestIdFilter"}},
    "formatters": {
        "default": {"format": "%(asctime)s %(levelname)s %(name)s [%(request_id)s] %(message)s"}
    },
    "handlers": {
        "console": {
            "class": "logging.StreamHandler",
            "filters": ["request_id"],
            "formatter": "default",
        }
    },
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    # uvicorn's access log includes query strings, which contain the legal area.
    "loggers": {"uvicorn.access": {"level": "WARNING"}},
}
