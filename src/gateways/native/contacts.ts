import Contacts, { type Contact } from 'react-native-contacts';

import type { ContactsGateway } from '..';

/** Only Android supplies `displayName`; any of the name fields can be null. */
function getContactName(contact: Contact): string {
  const fullName = [contact.givenName, contact.middleName, contact.familyName]
    .filter(Boolean)
    .join(' ');
  return contact.displayName || fullName || contact.company || '';
}

export const contactsGateway: ContactsGateway = {
  async listContacts() {
    const contacts = await Contacts.getAllWithoutPhotos();
    return contacts.map(contact => ({
      id: contact.recordID,
      name: getContactName(contact),
      phoneNumbers: contact.phoneNumbers.map(({ label, number }) => ({
        label: label ?? '',
        number,
      })),
    }));
  },
};
