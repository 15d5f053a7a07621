import unicodedata

from django.conf import settings
from django.utils.crypto import salted_hmac


def normalize_email(email: str) -> str:
    return unicodedata.normalize("NFKC", email).strip().lower()


def hash_email(email: str, secret: str | None = None) -> str:
    """Return the keyed hash of a normalized `email`; `secret` defaults to SECRET_KEY."""
    return salted_hmac("nearish.email", email, secret, algorithm="sha256").hexdigest()


def list_email_hashes(email: str) -> list[str]:
    """Return the hash under each current or former key, so that a ban survives key rotation."""
    secrets = [settings.SECRET_KEY, *settings.SECRET_KEY_FALLBACKS]
    return [hash_email(email, secret) for secret in secrets]
