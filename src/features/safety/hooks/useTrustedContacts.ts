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
  const showWriteResult = useWriteResultToast();

  return (name, phoneE164) => {
    const refusal = contactBook.findRefusal(phoneE164);
    if (refusal === null) {
      showWriteResult(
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
  const showWriteResult = useWriteResultToast();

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
      showWriteResult(
        contactBook.removeContact(contact.id),
        `${name} was removed.`,
      );
    }
  };
}

function useWriteResultToast(): (
  write: Promise<void>,
  message: string,
) => void {
  const toasts = useToasts();
  return (write, message) => {
    write.then(
      () => toasts.showSuccess(message),
      error => {
        logError('Storing trusted contacts', error);
        toasts.showFailure('Couldn’t save that change on your phone.');
      },
    );
  };
}
