from django.apps import AppConfig


class LawyerDirectoryConfig(AppConfig):
    name = "terazi.lawyer_directory"
