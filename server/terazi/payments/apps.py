from django.apps import AppConfig


class PaymentsConfig(AppConfig):
    name = "terazi.payments"
