from django.apps import AppConfig


class UserDataConfig(AppConfig):
    name = "terazi.user_data"
