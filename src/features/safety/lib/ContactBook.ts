import { v4 as createUuid } from 'uuid';

import { hasErrorCode } from '../../../api/ApiError';
import {
  createTrustedContact,
  deleteTrustedContact,
  fetchTrustedContacts,
  type TrustedContact,
} from '../../../api/safety';
import { normalizeLine } from '../../../lib/text';
import type { Account } from '../../../session/Account';
import type {
  StoredValue,
  StoredValueDefinition,
} from '../../../storage/StoredValue';
import { SyncLoop } from './SyncLoop';

export const MAX_CONTACT_COUNT = 5;
export const MAX_CONTACT_NAME_LENGTH = 100;

export interface StoredContact extends TrustedContact {
  isSynced: boolean;
}

interface ContactBookState {
  contacts: StoredContact[];
  /** Removed on this device, and possibly still on the server. */
  removedIds: string[];
}

export const storedContacts: StoredValueDefinition<ContactBookState> = {
  name: 'trustedContacts',
  initialValue: { contacts: [], removedIds: [] },
  isUnsent: true,
};

export function getTrustedContacts(account: Account): StoredContact[] {
  return account.storage.open(storedContacts).get().contacts;
}

/** The trusted contacts. A change applies on the device first and syncs later. */
export class ContactBook {
  private readonly state: StoredValue<ContactBookState>;
  private readonly syncLoop: SyncLoop;

  constructor(private readonly account: Account) {
    this.state = account.storage.open(storedContacts);
    this.syncLoop = new SyncLoop(account, 'Syncing trusted contacts', () =>
      this.synchronize(),
    );
    this.syncLoop.requestRun();
  }

  getContacts(): StoredContact[] {
    return getTrustedContacts(this.account);
  }

  /** Why `phoneE164` cannot be added, in the member's words, or null. */
  findRefusal(phoneE164: string): string | null {
    const contacts = this.getContacts();
    const duplicate = contacts.find(contact => contact.phoneE164 === phoneE164);
    if (duplicate) {
      return `This number is already saved for ${duplicate.name}.`;
    }
    return contacts.length >= MAX_CONTACT_COUNT
      ? `You have ${MAX_CONTACT_COUNT} trusted contacts. Remove one to add another.`
      : null;
  }

  /** Rejects when the device could not store the change, which syncs anyway. */
  addContact(name: string, phoneE164: string): Promise<void> {
    const contact = {
      id: createUuid(),
      name: Array.from(normalizeLine(name))
        .slice(0, MAX_CONTACT_NAME_LENGTH)
        .join(''),
      phoneE164,
      isSynced: false,
    };
    const write = this.updateContacts(contacts => [...contacts, contact]);
    this.syncLoop.requestRun();
    return write;
  }

  removeContact(contactId: string): Promise<void> {
    const write = this.state.update(({ contacts, removedIds }) => ({
      contacts: contacts.filter(contact => contact.id !== contactId),
      removedIds: [...removedIds, contactId],
    }));
    this.syncLoop.requestRun();
    return write;
  }

  /** Removals go first, because they make room under the server's limit. */
  private async synchronize(): Promise<void> {
    const { http } = this.account;
    for (const removedId of this.state.get().removedIds) {
      await deleteTrustedContact(http, removedId);
      await this.state.update(state => ({
        ...state,
        removedIds: state.removedIds.filter(id => id !== removedId),
      }));
    }
    for (const contact of this.getContacts()) {
      if (!contact.isSynced) {
        await this.uploadContact(contact);
      }
    }
    await this.mergeServerContacts(await fetchTrustedContacts(http));
  }

  private async uploadContact({
    id,
    name,
    phoneE164,
  }: TrustedContact): Promise<void> {
    try {
      await createTrustedContact(this.account.http, { id, name, phoneE164 });
    } catch (error) {
      // A refused contact stays usable, and is shown as on this device only.
      const isRefused = hasErrorCode(
        error,
        'contact_duplicate',
        'contact_limit_reached',
        'validation_error',
      );
      if (!isRefused) {
        throw error;
      }
    }
  }

  private mergeServerContacts(serverContacts: TrustedContact[]): Promise<void> {
    const { removedIds } = this.state.get();
    const synced = serverContacts
      .filter(contact => !removedIds.includes(contact.id))
      .map(contact => ({ ...contact, isSynced: true }));
    const syncedNumbers = new Set(synced.map(contact => contact.phoneE164));
    return this.updateContacts(contacts => [
      ...synced,
      ...contacts.filter(
        contact => !contact.isSynced && !syncedNumbers.has(contact.phoneE164),
      ),
    ]);
  }

  private updateContacts(
    getNextContacts: (contacts: StoredContact[]) => StoredContact[],
  ): Promise<void> {
    return this.state.update(state => ({
      ...state,
      contacts: getNextContacts(state.contacts),
    }));
  }
}

export function createContactBook(account: Account): ContactBook {
  return new ContactBook(account);
}
