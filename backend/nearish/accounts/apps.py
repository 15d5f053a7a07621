from importlib import import_module

from django.apps import AppConfig


class AccountsConfig(AppConfig):
    name = "nearish.accounts"

    def ready(self) -> None:
        import_module("nearish.accounts.schema")
