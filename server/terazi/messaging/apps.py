from django.apps import AppConfig


class MessagingConfig(AppConfig):
    name = "terazi.messaging"

    def ready(self) -> None:
        from terazi.messaging import signals  # noqa: F401
