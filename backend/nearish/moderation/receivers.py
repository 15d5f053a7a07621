from typing import Any

from django.dispatch import receiver

from nearish.accounts import signals
from nearish.accounts.models import User
from nearish.moderation.selectors import select_own_reports
from nearish.moderation.serializers import ReportSerializer, WarningSerializer
from nearish.moderation.services.verification import cancel_verification


@receiver(signals.account_deactivated)
def handle_account_deactivated(user: User, **kwargs: Any) -> None:
    cancel_verification(user=user)


@receiver(signals.export_requested)
def export_moderation_data(user: User, **kwargs: Any) -> dict[str, Any]:
    """Reports about `user` are left out, because their content identifies the reporter."""
    return {
        "reports": ReportSerializer(select_own_reports(user), many=True).data,
        "warnings": WarningSerializer(user.warnings.order_by("created_at"), many=True).data,
        "verificationRequests": [
            {"state": request.state, "createdAt": request.created_at}
            for request in user.verification_requests.order_by("created_at")
        ],
    }
