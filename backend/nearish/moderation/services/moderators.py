from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from django.db import transaction
from django_otp.plugins.otp_totp.models import TOTPDevice

from nearish.accounts.emails import hash_email, normalize_email
from nearish.accounts.models import User


@transaction.atomic
def enroll_moderator(*, email: str, name: str, password: str) -> TOTPDevice:
    """Create a moderator, or replace an existing one's password and authenticator."""
    email = normalize_email(email)
    validate_email(email)
    validate_password(password)
    moderator, _ = User.objects.get_or_create(
        email=email, defaults={"email_hash": hash_email(email), "is_staff": True}
    )
    if not moderator.is_staff:
        raise ValidationError(f"{email} belongs to a member; use a separate address.")
    moderator.display_name = User._meta.get_field("display_name").clean(name, moderator)
    moderator.set_password(password)
    moderator.save()
    TOTPDevice.objects.filter(user=moderator).delete()
    device: TOTPDevice = TOTPDevice.objects.create(user=moderator, name="Authenticator")
    return device


@transaction.atomic
def revoke_moderator(*, moderator: User) -> None:
    """End the moderator's console sessions and sign-in. The row stays for the audit log."""
    moderator.set_unusable_password()
    moderator.save(update_fields=["password"])
    TOTPDevice.objects.filter(user=moderator).delete()
