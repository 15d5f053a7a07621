import secrets
import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from nearish.accounts.models import User

# No vowels, which could spell words, and no characters that look alike.
_CASE_ID_ALPHABET = "23456789BCDFGHJKMNPQRTVWXY"


def generate_case_id() -> str:
    characters = "".join(secrets.choice(_CASE_ID_ALPHABET) for _ in range(8))
    return f"{characters[:4]}-{characters[4:]}"


class ReportCategory(models.TextChoices):
    HARASSMENT = "harassment"
    FAKE = "fake", "Fake profile"
    UNDERAGE = "underage"
    THREAT = "threat"
    OTHER = "other"


class ReportState(models.TextChoices):
    OPEN = "open"
    REVIEWING = "reviewing"
    DISMISSED = "dismissed"
    ACTIONED = "actioned"


URGENT_CATEGORIES = (ReportCategory.THREAT, ReportCategory.UNDERAGE)
QUEUE_ORDER = ("-is_urgent", "created_at")


class Report(models.Model):
    """A case. It holds its own copy of the evidence, and outlives both accounts."""

    id = models.UUIDField(primary_key=True)
    case_id = models.CharField("case ID", max_length=9, unique=True, default=generate_case_id)
    reporter = models.ForeignKey(
        User, null=True, on_delete=models.SET_NULL, related_name="reports_made"
    )
    reported_user = models.ForeignKey(
        User, null=True, on_delete=models.SET_NULL, related_name="reports_received"
    )
    # Identifies the reported person across deletion and re-registration; blank if there is none.
    reported_email_hash = models.CharField(max_length=64, blank=True, db_index=True)
    reported_name = models.CharField(max_length=30, blank=True)
    # The name that the reporter already knew, if any, so that reporting an id reveals nothing.
    disclosed_name = models.CharField(max_length=30, blank=True)
    category = models.CharField(max_length=10, choices=ReportCategory)
    is_urgent = models.GeneratedField(
        expression=models.ExpressionWrapper(
            models.Q(category__in=URGENT_CATEGORIES), models.BooleanField()
        ),
        output_field=models.BooleanField(),
        db_persist=True,
    )
    description = models.TextField()
    screenshot_ids = ArrayField(models.UUIDField(), default=list)
    photo_ids = ArrayField(models.UUIDField(), default=list)
    profile_snapshot = models.JSONField(null=True)
    message_snapshot = models.JSONField(default=list)
    state = models.CharField(max_length=9, choices=ReportState, default=ReportState.OPEN)
    assignee = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    closed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=QUEUE_ORDER,
                condition=models.Q(closed_at=None),
                name="report_queue",
            ),
        ]

    def __str__(self) -> str:
        return f"Case {self.case_id}"


class VerificationState(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class VerificationRequest(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="verification_requests")
    # The upload is deleted at review; the id remains to recognize a repeated request.
    selfie_id = models.UUIDField()
    state = models.CharField(
        max_length=8, choices=VerificationState, default=VerificationState.PENDING
    )
    created_at = models.DateTimeField(default=timezone.now)
    reviewed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user"],
                condition=models.Q(state=VerificationState.PENDING),
                name="one_pending_verification",
            ),
        ]

    def __str__(self) -> str:
        return str(self.user)


class WarningKind(models.TextChoices):
    CONDUCT = "conduct"
    PHOTO_REMOVED = "photo_removed"


class MemberWarning(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="warnings")
    kind = models.CharField(max_length=13, choices=WarningKind)
    message = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)
    acknowledged_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return self.message


class AuditAction(models.TextChoices):
    TAKE = "take", "Took the case"
    DISMISS = "dismiss", "Dismissed"
    RESOLVE = "resolve", "Resolved"
    WARN = "warn", "Warned"
    SUSPEND = "suspend", "Suspended for age"
    BAN = "ban", "Banned"
    REINSTATE = "reinstate", "Reinstated"
    REMOVE_PHOTO = "remove_photo", "Removed a photo"
    APPROVE_VERIFICATION = "approve_verification", "Approved verification"
    REJECT_VERIFICATION = "reject_verification", "Rejected verification"


class AuditEntry(models.Model):
    """One moderator decision, written in the transaction that applies it and never changed."""

    moderator = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    action = models.CharField(max_length=20, choices=AuditAction)
    report = models.ForeignKey(
        Report, null=True, on_delete=models.PROTECT, related_name="audit_entries"
    )
    member = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    member_email_hash = models.CharField(max_length=64, blank=True, db_index=True)
    note = models.TextField(blank=True)
    # What the member was told, if anything.
    member_message = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        verbose_name_plural = "audit entries"

    def __str__(self) -> str:
        return self.get_action_display()
