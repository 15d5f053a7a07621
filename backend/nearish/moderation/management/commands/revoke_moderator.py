from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from nearish.accounts.emails import normalize_email
from nearish.accounts.models import User
from nearish.moderation.services.moderators import revoke_moderator


class Command(BaseCommand):
    help = "End a moderator's access to the console. Their audit entries stay."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *, email: str, **options: Any) -> None:
        moderator = User.objects.filter(email=normalize_email(email), is_staff=True).first()
        if moderator is None:
            raise CommandError(f"No moderator has the address {email}.")
        revoke_moderator(moderator=moderator)
        self.stdout.write(f"Revoked {moderator.email}.")
