import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from nearish.accounts.age import calculate_profile_age


class UserStatus(models.TextChoices):
    ACTIVE = "active"
    INELIGIBLE = "ineligible"
    BANNED = "banned"
    DELETED = "deleted"


class VerificationStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class User(AbstractBaseUser):
    """A member or, with `is_staff`, a moderator. The row holds all that a list entry shows."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # Null after deletion, which frees the address.
    email = models.EmailField(unique=True, null=True)  # noqa: DJ001
    # Keyed hash of the address. It outlives `email`, so that a deleted account can be banned.
    email_hash = models.CharField(max_length=64, db_index=True)
    status = models.CharField(max_length=10, choices=UserStatus, default=UserStatus.ACTIVE)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True)

    birth_date = models.DateField(null=True)
    has_profile = models.BooleanField(default=False)
    display_name = models.CharField(max_length=30, blank=True)
    bio = models.CharField(max_length=300, blank=True)
    interests = ArrayField(models.TextField(), default=list)
    # `fold_text` of each interest, for matching.
    interest_keys = ArrayField(models.TextField(), default=list)
    photo_ids = ArrayField(models.UUIDField(), default=list)
    # `photo_ids[0]` as text, so that a list query decodes no array.
    thumbnail_key = models.CharField(max_length=36, blank=True)
    verification_status = models.CharField(
        max_length=8, choices=VerificationStatus, default=VerificationStatus.NONE
    )
    # The photos that a moderator compared with the selfie; empty unless verified.
    reviewed_photo_ids = ArrayField(models.UUIDField(), default=list)
    hidden = models.BooleanField(default=True)
    uses_geofences = models.BooleanField(default=False)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "email"

    class Meta:
        verbose_name = "member"
        indexes = [
            models.Index(
                fields=["deleted_at"],
                condition=models.Q(deleted_at__isnull=False),
                name="user_deleted_at",
            ),
        ]

    def __str__(self) -> str:
        return self.display_name or self.email or "Deleted member"

    @property
    def age(self) -> int | None:
        if self.birth_date is None:
            return None
        return calculate_profile_age(self.birth_date, timezone.localdate())

    # Not `is_verified`: django-otp sets that attribute on a moderator.
    @property
    def has_badge(self) -> bool:
        return self.verification_status == VerificationStatus.VERIFIED

    # The admin calls these three. All moderators have the same permissions.
    def get_full_name(self) -> str:
        return self.display_name

    def has_perm(self, perm: str, obj: object = None) -> bool:
        return self.is_staff

    def has_module_perms(self, app_label: str) -> bool:
        return self.is_staff


class Session(models.Model):
    """One signed-in device. Its tokens are valid only while this row exists."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    refreshed_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class EmailCode(models.Model):
    """The most recent six-digit code mailed to an address."""

    email_hash = models.CharField(primary_key=True, max_length=64)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.email_hash


class EmailRestriction(models.Model):
    """An address that cannot register again. It outlives the account.

    A ban and a suspension for age are separate rows, so that reversing one keeps the other.
    """

    email_hash = models.CharField(max_length=64)
    # Banned or ineligible.
    status = models.CharField(max_length=10, choices=UserStatus)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["email_hash", "status"], name="restriction_status"),
        ]

    def __str__(self) -> str:
        return self.email_hash
