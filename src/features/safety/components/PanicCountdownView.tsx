import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { usePermissionStatus } from '../../../context/RuntimeContext';
import { joinNames } from '../../../lib/text';
import { spacing } from '../../../theme';
import { useTrustedContacts } from '../hooks/useTrustedContacts';
import { COUNTDOWN_SECONDS } from '../lib/PanicCountdown';
import { allowsLocation } from '../lib/PositionTracker';
import { CountdownRing } from './CountdownRing';

interface PanicCountdownViewProps {
  secondsLeft: number;
  onCancel(): void;
}

export function PanicCountdownView({
  secondsLeft,
  onCancel,
}: PanicCountdownViewProps) {
  const names = useTrustedContacts().map(contact => contact.name);
  const isLocationAllowed = allowsLocation(usePermissionStatus('location'));
  useAnnouncement(
    `Panic starts in ${COUNTDOWN_SECONDS} seconds. Cancel is at the bottom of the screen.`,
  );
  return (
    <Screen
      footer={
        <>
          <Text variant="footnote" color="textSecondary" align="center">
            Tapped by mistake? Nothing has been sent.
          </Text>
          <Button
            label="Cancel"
            icon={X}
            variant="inverse"
            onPress={onCancel}
          />
        </>
      }
    >
      <View style={styles.countdown}>
        <Text role="heading" variant="headline" align="center">
          Panic starts in
        </Text>
        <CountdownRing secondsLeft={secondsLeft} />
      </View>
      <RowGroup>
        <ListRow
          icon={MessageSquareText}
          iconColor="dangerText"
          title={
            names.length > 0
              ? `Text to ${joinNames(names)}`
              : 'Text to someone you choose'
          }
          subtitle={
            names.length > 0
              ? 'It opens ready for you to send.'
              : 'You have no trusted contacts yet.'
          }
        />
        <ListRow
          icon={Navigation}
          iconColor={isLocationAllowed ? 'dangerText' : 'warning'}
          title={
            isLocationAllowed ? 'Live location for 4 h' : 'Location is off'
          }
          subtitle={
            isLocationAllowed
              ? 'You can stop it at any time.'
              : 'The link can’t follow you until you allow it.'
          }
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.md,
  },
});
