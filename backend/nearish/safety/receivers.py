from typing import Any
from uuid import UUID

from django.dispatch import receiver

from nearish.accounts.models import User
from nearish.accounts.signals import account_deleted, export_requested, signed_out
from nearish.safety.selectors import select_shares, select_trusted_contacts
from nearish.safety.serializers import ShareExportSerializer, TrustedContactSerializer
from nearish.safety.services import erase_safety_data, stop_session_shares


@receiver(signed_out)
def stop_shares_on_sign_out(user: User, session_id: UUID | None, **kwargs: Any) -> None:
    """A password reset names no session and stops nothing: it must not erase a panic's position."""
    if session_id:
        stop_session_shares(user=user, session_id=session_id)


@receiver(account_deleted)
def erase_contacts_and_shares(user: User, **kwargs: Any) -> None:
    erase_safety_data(user)


@receiver(export_requested)
def export_contacts_and_shares(user: User, **kwargs: Any) -> dict[str, Any]:
    return {
        "trustedContacts": TrustedContactSerializer(select_trusted_contacts(user), many=True).data,
        "shares": ShareExportSerializer(select_shares(user), many=True).data,
    }
