import {
  indexAddressBook,
  listNumberChoices,
  searchAddressBook,
} from './addressBook';

function buildContact(name: string, ...numbers: string[]) {
  const phoneNumbers = numbers.map(number => ({ label: 'mobile', number }));
  return { id: name, name, phoneNumbers };
}

test('leaves out a person without a number', () => {
  expect(indexAddressBook([buildContact('Rui')])).toEqual([]);
});

test('names a person without a name by their number', () => {
  const [entry] = indexAddressBook([buildContact(' ', '11 91234-5678')]);

  expect(entry?.name).toBe('11 91234-5678');
});

test.each(['joao', ' JOÃO ', 'silva jo', '91234 56'])(
  'finds João for %j',
  query => {
    const entries = indexAddressBook([
      buildContact('João Silva', '(11) 91234-5678'),
      buildContact('Lia', '(81) 99876-5432'),
    ]);

    expect(searchAddressBook(entries, query).map(({ id }) => id)).toEqual([
      'João Silva',
    ]);
  },
);

test('offers one choice for a number that is stored in two formats', () => {
  const contact = buildContact('Lia', '(11) 91234-5678', '+55 11 912345678');

  expect(listNumberChoices(contact, 'BR')).toHaveLength(1);
});
