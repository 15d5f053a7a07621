import secrets
import uuid

from django.utils import timezone


def build_contact(**overrides):
    return {"id": str(uuid.uuid4()), "name": "Mum", "phoneE164": "+5511912345678", **overrides}


def build_share(**overrides):
    return {
        "id": str(uuid.uuid4()),
        "token": secrets.token_urlsafe(16),
        "kind": "share",
        "durationMinutes": 60,
        "elapsedSeconds": 0,
        "contactIds": [],
        **overrides,
    }


def build_fix(**overrides):
    return {
        "lat": -8.0631,
        "lon": -34.8711,
        "accuracyMeters": 40,
        "recordedAt": timezone.now(),
        "batteryPercent": 64,
        **overrides,
    }
