from django.apps import AppConfig


class ConsultationsConfig(AppConfig):
    name = "terazi.consultations"
