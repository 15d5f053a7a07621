import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useService } from '../../context/AccountContext';
import { ContactCheckbox } from '../../features/safety/components/ContactCheckbox';
import { LocationAccessBanner } from '../../features/safety/components/LocationAccessBanner';
import { useTrustedContacts } from '../../features/safety/hooks/useTrustedContacts';
import type { ShareDuration } from '../../features/safety/lib/shares';
import { createShareTracker } from '../../features/safety/lib/ShareTracker';
import type { MainScreenProps } from '../../navigation/types';

const DURATION_OPTIONS = [
  { value: 15, label: '15 min' },
  { value: 60, label: '1 h' },
  { value: 240, label: '4 h' },
] as const;

export function ShareLocationScreen({
  navigation,
}: MainScreenProps<'ShareLocation'>) {
  const tracker = useService(createShareTracker);
  const contacts = useTrustedContacts();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [durationMinutes, setDurationMinutes] = useState<ShareDuration>(60);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const recipients = contacts.filter(({ id }) => selectedIds.includes(id));
  const header = <ScreenHeader title="Share Location" />;

  function setSelected(contactId: string, isSelected: boolean): void {
    const otherIds = selectedIds.filter(id => id !== contactId);
    setSelectedIds(isSelected ? [...otherIds, contactId] : otherIds);
  }

  function startShare(): void {
    setIsSubmitted(true);
    // The screen loses focus at once, so a double tap starts one share.
    if (recipients.length > 0 && navigation.isFocused()) {
      navigation.goBack();
      tracker.startShare({ kind: 'share', durationMinutes, recipients });
    }
  }

  if (contacts.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={UsersRound}
          title="Add someone you trust"
          message="They get a link that shows where you are, for as long as you choose."
          action={{
            label: 'Add a trusted contact',
            icon: UserRoundPlus,
            onPress: () => navigation.navigate('ContactPicker'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Start and open text"
          icon={MessageSquareText}
          onPress={startShare}
        />
      }
    >
      <LocationAccessBanner />
      <Section title="For how long?">
        <SegmentedControl
          label="Duration"
          options={DURATION_OPTIONS}
          value={durationMinutes}
          onChange={setDurationMinutes}
        />
      </Section>
      <Section title="Who gets the link?">
        {isSubmitted && recipients.length === 0 && (
          <FieldError message="Choose at least one contact." />
        )}
        <RowGroup>
          {contacts.map(contact => (
            <ContactCheckbox
              key={contact.id}
              contact={contact}
              isChecked={selectedIds.includes(contact.id)}
              onChange={isChecked => setSelected(contact.id, isChecked)}
            />
          ))}
        </RowGroup>
      </Section>
      <Text variant="footnote" color="textSecondary">
        A text opens for you to send. Anyone with its link sees your exact
        location, even while Nearish is in the background, until the time is up
        or you stop.
      </Text>
    </Screen>
  );
}
