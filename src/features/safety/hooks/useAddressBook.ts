import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useGateways } from '../../../context/RuntimeContext';
import { indexAddressBook, type AddressBookEntry } from '../lib/addressBook';

/** The phone's contacts. They stay in memory, and only while on screen. */
export function useAddressBook(): UseQueryResult<AddressBookEntry[]> {
  const { contacts } = useGateways();
  return useQuery({
    queryKey: ['addressBook'],
    queryFn: async () => indexAddressBook(await contacts.listContacts()),
    gcTime: 0,
  });
}
