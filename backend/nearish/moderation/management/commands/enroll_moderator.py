from getpass import getpass
from typing import Any

import segno
from django.core.exceptions import ValidationError
from django.core.management import BaseCommand, CommandError, CommandParser

from nearish.moderation.services.moderators import enroll_moderator


class Command(BaseCommand):
    help = "Create a moderator, or reset an existing moderator's password and authenticator."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--name", required=True, help="Shown to other moderators")

    def handle(self, *, email: str, name: str, **options: Any) -> None:
        password = getpass("Password: ")
        if password != getpass("Password (again): "):
            raise CommandError("The passwords differ.")
        try:
            device = enroll_moderator(email=email, name=name, password=password)
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error

        self.stdout.write("Scan this code with an authenticator app. It is shown only once.")
        segno.make(device.config_url).terminal(compact=True)
        self.stdout.write(device.config_url)
