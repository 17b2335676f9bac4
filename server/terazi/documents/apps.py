from django.apps import AppConfig


class DocumentsConfig(AppConfig):
    name = "terazi.documents"

    def ready(self) -> None:
        from terazi.documents import signals  # noqa: F401
