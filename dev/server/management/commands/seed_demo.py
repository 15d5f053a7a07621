from typing import Any

from django.core.management.base import BaseCommand

from dev.server.demo_members import refresh_presences
from dev.server.seed import is_seeded, seed_database


class Command(BaseCommand):
    help = "Create the demo members once, and refresh their presence."

    def handle(self, *args: Any, **options: Any) -> None:
        if not is_seeded():
            self.stdout.write("Creating the demo members...")
            seed_database()
        refresh_presences()
