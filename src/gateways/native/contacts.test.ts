import Contacts from 'react-native-contacts';

import { contactsGateway } from './contacts';

jest.mock('react-native-contacts', () => ({ getAllWithoutPhotos: jest.fn() }));

async function translateContact(fields) {
  Contacts.getAllWithoutPhotos.mockResolvedValue([
    { recordID: '7', phoneNumbers: [], ...fields },
  ]);
  const [contact] = await contactsGateway.listContacts();
  return contact;
}

test('keeps only the id, the name and the phone numbers', async () => {
  const contact = await translateContact({
    displayName: 'Ana',
    note: 'private',
    phoneNumbers: [
      { id: '1', label: 'mobile', number: '(11) 91234-5678' },
      { number: '190' },
    ],
  });

  expect(contact).toEqual({
    id: '7',
    name: 'Ana',
    phoneNumbers: [
      { label: 'mobile', number: '(11) 91234-5678' },
      { label: '', number: '190' },
    ],
  });
});

test.each([
  [{ givenName: 'Ana', middleName: '', familyName: 'Lima' }, 'Ana Lima'],
  [{ givenName: null, company: 'Night Clinic' }, 'Night Clinic'],
  [{}, ''],
])('names the contact %j "%s"', async (fields, expected) => {
  expect((await translateContact(fields)).name).toBe(expected);
});
