from django.apps import AppConfig
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.utils.module_loading import import_string

SERVICE_SETTING_NAMES = ("PAYMENT_GATEWAY", "PUSH_SENDER", "SMS_SENDER")


class CoreConfig(AppConfig):
    name = "terazi.core"

    def ready(self) -> None:
        # Not a system check: uvicorn does not run those, and Celery ignores their errors.
        for setting_name in SERVICE_SETTING_NAMES:
            _validate_service_class(setting_name)


def _validate_service_class(setting_name: str) -> None:
    class_path = getattr(settings, setting_name)
    try:
        import_string(class_path)
    except ImportError as error:
        raise ImproperlyConfigured(
            f"{setting_name}={class_path} is not importable: {error}"
        ) from error
