from importlib import import_module

from django.apps import AppConfig


class ChatConfig(AppConfig):
    name = "nearish.chat"

    def ready(self) -> None:
        import_module("nearish.chat.receivers")
