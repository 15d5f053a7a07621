from importlib import import_module

from django.apps import AppConfig


class ModerationConfig(AppConfig):
    name = "nearish.moderation"

    def ready(self) -> None:
        import_module("nearish.moderation.receivers")
