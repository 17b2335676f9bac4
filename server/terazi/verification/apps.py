from django.apps import AppConfig

from terazi.verification.cipher import create_cipher


class VerificationConfig(AppConfig):
    name = "terazi.verification"

    def ready(self) -> None:
        # An invalid key fails at start-up, not at the first upload.
        create_cipher()
