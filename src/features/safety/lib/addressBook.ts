import type { DeviceContact } from '../../../gateways';
import { extractDigits } from '../../../lib/digits';
import { foldText } from '../../../lib/text';
import { normalizePhoneNumber } from './phoneNumbers';

export interface NumberChoice {
  label: string;
  /** As the address book stores it. */
  number: string;
  /** Null when `number` is not valid in the device's region. */
  phoneE164: string | null;
}

export interface AddressBookEntry extends DeviceContact {
  foldedName: string;
}

/** The people who have a number, sorted by name. */
export function indexAddressBook(
  contacts: DeviceContact[],
): AddressBookEntry[] {
  return contacts
    .flatMap(contact => {
      const [firstPhone] = contact.phoneNumbers;
      if (!firstPhone) {
        return [];
      }
      const name = contact.name.trim() || firstPhone.number;
      return [{ ...contact, name, foldedName: foldText(name) }];
    })
    .sort((first, second) => (first.foldedName < second.foldedName ? -1 : 1));
}

/** Matches every word of `query` in the name, or its digits in a number. */
export function searchAddressBook(
  entries: AddressBookEntry[],
  query: string,
): AddressBookEntry[] {
  const words = foldText(query).split(' ');
  const digits = /^[\d\s()+.-]+$/.test(query) ? extractDigits(query) : '';
  return entries.filter(
    ({ foldedName, phoneNumbers }) =>
      words.every(word => foldedName.includes(word)) ||
      (digits !== '' &&
        phoneNumbers.some(({ number }) =>
          extractDigits(number).includes(digits),
        )),
  );
}

/** One choice per distinct number, however often and however it is written. */
export function listNumberChoices(
  contact: DeviceContact,
  region: string,
): NumberChoice[] {
  const choices = new Map<string, NumberChoice>();
  for (const { label, number } of contact.phoneNumbers) {
    const phoneE164 = normalizePhoneNumber(number, region);
    if (!choices.has(phoneE164 ?? number)) {
      choices.set(phoneE164 ?? number, { label, number, phoneE164 });
    }
  }
  return [...choices.values()];
}
