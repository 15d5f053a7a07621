import BookUser from 'lucide-react-native/icons/book-user';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import type { ButtonProps } from '../../../components/Button';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { SkeletonRows } from '../../../components/Skeleton';
import { usePermissionStatus } from '../../../context/RuntimeContext';
import type { DeviceContact } from '../../../gateways';
import { spacing, targetSize } from '../../../theme';
import { useAddressBook } from '../hooks/useAddressBook';
import { usePermissionPrompt } from '../../../context/usePermissionPrompt';
import { searchAddressBook } from '../lib/addressBook';
import { SearchableList } from './SearchableList';

interface AddressBookListProps {
  manualEntryAction: ButtonProps;
  onSelect(contact: DeviceContact): void;
}

export function AddressBookList({
  manualEntryAction,
  onSelect,
}: AddressBookListProps) {
  const { data: entries, error, refetch } = useAddressBook();
  const isLimited = usePermissionStatus('contacts') === 'limited';
  const prompt = usePermissionPrompt('contacts', 'Allow');

  if (!entries) {
    return error ? (
      <ErrorState
        title="Couldn’t read your contacts"
        error={error}
        onRetry={refetch}
      />
    ) : (
      <SkeletonRows rowCount={6} style={styles.inset} />
    );
  }
  return (
    <>
      {isLimited && (
        <Banner
          icon={BookUser}
          color="primaryText"
          title="Showing only some contacts"
          message="These are the ones that you shared with Nearish."
          action={prompt}
          style={styles.inset}
        />
      )}
      {entries.length === 0 ? (
        <EmptyState
          icon={BookUser}
          title="No contacts with a number"
          message="You can still add someone by typing their number."
          action={manualEntryAction}
        />
      ) : (
        <SearchableList
          searchLabel="Search by name or number"
          items={entries}
          searchItems={searchAddressBook}
          getKey={entry => entry.id}
          noMatchAction={manualEntryAction}
          renderItem={entry => (
            <ListRow
              leading={<Avatar name={entry.name} size={targetSize.sm} />}
              title={entry.name}
              subtitle={entry.phoneNumbers
                .map(({ number }) => number)
                .join('\n')}
              onPress={() => onSelect(entry)}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg },
});
