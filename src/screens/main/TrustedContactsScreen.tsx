import BookUser from 'lucide-react-native/icons/book-user';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import {
  useRemoveTrustedContact,
  useTrustedContacts,
} from '../../features/safety/hooks/useTrustedContacts';
import {
  MAX_CONTACT_COUNT,
  type StoredContact,
} from '../../features/safety/lib/ContactBook';
import { formatPhoneNumber } from '../../features/safety/lib/phoneNumbers';
import type { MainScreenProps } from '../../navigation/types';

export function TrustedContactsScreen({
  navigation,
}: MainScreenProps<'TrustedContacts'>) {
  const contacts = useTrustedContacts();
  const removeContact = useRemoveTrustedContact();
  const footer =
    contacts.length < MAX_CONTACT_COUNT ? (
      <>
        <Button
          label="Choose from contacts"
          icon={BookUser}
          onPress={() => navigation.navigate('ContactPicker')}
        />
        <Button
          label="Type a number"
          icon={Keyboard}
          variant="secondary"
          onPress={() => navigation.navigate('ManualContact')}
        />
      </>
    ) : (
      <Text variant="footnote" color="textSecondary" align="center">
        That’s the most you can have. Remove one to add another.
      </Text>
    );

  return (
    <Screen header={<ScreenHeader title="Trusted Contacts" />} footer={footer}>
      {contacts.length === 0 ? (
        <EmptyState
          icon={UsersRound}
          title="Who would you call first?"
          message={`Add up to ${MAX_CONTACT_COUNT} people for Panic and Share Location. They don’t need Nearish.`}
        />
      ) : (
        <>
          <Text color="textSecondary">
            Panic opens a text to all of them. They don’t need Nearish, and
            aren’t told that you added them.
          </Text>
          <Section
            title="Your contacts"
            hint={`${contacts.length} of ${MAX_CONTACT_COUNT}`}
          >
            <RowGroup>
              {contacts.map(contact => (
                <ListRow
                  key={contact.id}
                  leading={<Avatar name={contact.name} size={40} />}
                  title={contact.name}
                  subtitle={describeContact(contact)}
                  trailing={
                    <IconButton
                      icon={Trash2}
                      label={`Remove ${contact.name}`}
                      variant="plain"
                      onPress={() => removeContact(contact)}
                    />
                  }
                />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
    </Screen>
  );
}

function describeContact({ phoneE164, isSynced }: StoredContact): string {
  const number = formatPhoneNumber(phoneE164);
  return isSynced ? number : `${number}\nSaved on this phone only, for now`;
}
