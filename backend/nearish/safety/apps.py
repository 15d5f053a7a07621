from importlib import import_module

from django.apps import AppConfig


class SafetyConfig(AppConfig):
    name = "nearish.safety"

    def ready(self) -> None:
        import_module("nearish.safety.receivers")
