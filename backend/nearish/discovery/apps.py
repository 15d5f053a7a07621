from importlib import import_module

from django.apps import AppConfig


class DiscoveryConfig(AppConfig):
    name = "nearish.discovery"

    def ready(self) -> None:
        import_module("nearish.discovery.lookups")
        import_module("nearish.discovery.receivers")
