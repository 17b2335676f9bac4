from importlib import import_module

from django.apps import AppConfig


class ConsultationsConfig(AppConfig):
    name = "terazi.consultations"

    def ready(self) -> None:
        # Registers the task that `transitions` enqueues by name, in web processes too.
        import_module("terazi.consultations.tasks")
