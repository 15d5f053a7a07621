from typing import Any

from django.dispatch import receiver

from nearish.accounts.models import User
from nearish.accounts.signals import account_deleted, export_requested
from nearish.safety.selectors import select_shares, select_trusted_contacts
from nearish.safety.serializers import ShareExportSerializer, TrustedContactSerializer
from nearish.safety.services import erase_safety_data


@receiver(account_deleted)
def erase_contacts_and_shares(user: User, **kwargs: Any) -> None:
    erase_safety_data(user)


@receiver(export_requested)
def export_contacts_and_shares(user: User, **kwargs: Any) -> dict[str, Any]:
    return {
        "trustedContacts": TrustedContactSerializer(select_trusted_contacts(user), many=True).data,
        "shares": ShareExportSerializer(select_shares(user), many=True).data,
    }
