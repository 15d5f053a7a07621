import unicodedata

from django.conf import settings
from django.core.exceptions import ValidationError
from django.utils.crypto import salted_hmac


def normalize_email(email: str) -> str:
    """Return the one spelling of a mailbox. Raises ValidationError for a domain that IDNA refuses.

    Mail goes to the IDNA form of the domain, so spellings with the same form must be one account,
    or they would evade a ban. Pasted text often carries invisible format characters (Cf).
    """
    visible_text = "".join(char for char in email if unicodedata.category(char) != "Cf")
    address = unicodedata.normalize("NFKC", visible_text).strip().lower()
    local_part, separator, domain = address.partition("@")
    try:
        return local_part + separator + domain.encode("idna").decode("idna")
    except UnicodeError as error:
        raise ValidationError("Enter a valid email address.", code="invalid") from error


def hash_email(email: str) -> str:
    """Return the keyed hash of a normalized `email`, which identifies it after deletion."""
    digest = salted_hmac("nearish.email", email, settings.EMAIL_HASH_KEY, algorithm="sha256")
    return digest.hexdigest()
