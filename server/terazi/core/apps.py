from django.apps import AppConfig
from django.core.checks import register

from terazi.core.checks import CONFIGURATION_TAG, check_service_classes, check_verification_file_key


class CoreConfig(AppConfig):
    name = "terazi.core"

    def ready(self) -> None:
        register(check_service_classes, CONFIGURATION_TAG, deploy=True)
        register(check_verification_file_key, CONFIGURATION_TAG, deploy=True)
