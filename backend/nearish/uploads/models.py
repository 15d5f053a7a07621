import uuid

from django.conf import settings
from django.db import models


class UploadPurpose(models.TextChoices):
    PHOTO = "photo"
    SCREENSHOT = "screenshot"
    SELFIE = "selfie"


class Upload(models.Model):
    """A stored image. Its random id is also its file name, which makes photo URLs unguessable."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # Null once the upload is discarded or kept as evidence: no member can attach it then.
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.PROTECT, related_name="uploads"
    )
    purpose = models.CharField(max_length=10, choices=UploadPurpose)
    # Null while attached.
    expires_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["expires_at"],
                condition=models.Q(expires_at__isnull=False),
                name="upload_expires_at",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.purpose} {self.id}"
