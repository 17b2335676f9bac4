from django.apps import AppConfig


class LawyersConfig(AppConfig):
    name = "terazi.lawyers"
