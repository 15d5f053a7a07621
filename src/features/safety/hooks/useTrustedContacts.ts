import Trash2 from 'lucide-react-native/icons/trash-2';

import { useDialogs } from '../../../components/DialogProvider';
import { useToasts } from '../../../components/ToastProvider';
import { useService, useStoredValue } from '../../../context/AccountContext';
import { logError } from '../../../lib/logError';
import { isolateDirection } from '../../../lib/text';
import {
  createContactBook,
  storedContacts,
  type StoredContact,
} from '../lib/ContactBook';

export function useTrustedContacts(): StoredContact[] {
  return useStoredValue(storedContacts).contacts;
}

export function useHasUnsyncedContacts(): boolean {
  return useTrustedContacts().some(contact => !contact.isSynced);
}

/** The function returns why the contact was refused, or null once it is added. */
export function useAddTrustedContact(): (
  name: string,
  phoneE164: string,
) => string | null {
  const contactBook = useService(createContactBook);
  const reportChange = useChangeReport();

  return (name, phoneE164) => {
    const refusal = contactBook.findRefusal(phoneE164);
    if (refusal === null) {
      reportChange(
        contactBook.addContact(name, phoneE164),
        `${isolateDirection(name.trim())} is now a trusted contact.`,
      );
    }
    return refusal;
  };
}

export function useRemoveTrustedContact(): (
  contact: StoredContact,
) => Promise<void> {
  const contactBook = useService(createContactBook);
  const dialogs = useDialogs();
  const reportChange = useChangeReport();

  return async contact => {
    const name = isolateDirection(contact.name);
    const isConfirmed = await dialogs.confirm({
      icon: Trash2,
      isDestructive: true,
      title: `Remove ${name}?`,
      message:
        'Panic will no longer text them. A link that they already have works until you stop sharing.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      reportChange(
        contactBook.removeContact(contact.id),
        `${name} was removed.`,
      );
    }
  };
}

function useChangeReport(): (change: Promise<void>, message: string) => void {
  const toasts = useToasts();
  return (change, message) => {
    change.then(
      () => toasts.showSuccess(message),
      error => {
        logError('Storing trusted contacts', error);
        toasts.showFailure('Couldn’t save that change on your phone.');
      },
    );
  };
}
