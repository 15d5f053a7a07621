import unicodedata

from django.contrib.auth.hashers import Argon2PasswordHasher


class PasswordHasher(Argon2PasswordHasher):
    """OWASP's Argon2id parameters. Django's default takes 100 MiB for each concurrent sign-in."""

    time_cost = 2
    memory_cost = 19 * 1024
    parallelism = 1


def normalize_password(password: str) -> str:
    """Make a password independent of how a keyboard composes its accents."""
    return unicodedata.normalize("NFKC", password)
