import CalendarX from 'lucide-react-native/icons/calendar-x';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../context/RuntimeContext';
import { useSignOut } from '../../features/auth/hooks/useSignOut';
import { MINIMUM_AGE } from '../../features/profile/lib/birthDate';
import { EmergencyCallLink } from '../../features/safety/components/EmergencyCallLink';
import type { OnboardingScreenProps } from '../../navigation/OnboardingNavigator';
import { spacing } from '../../theme';

/** For a birth date under 18, and for an upheld report about age. */
export function IneligibleScreen({ navigation }: OnboardingScreenProps) {
  const { supportEmail } = useRuntime().config;
  const signOut = useSignOut();
  return (
    <Screen
      gutter={spacing.xl}
      footer={
        <>
          <Button label="Sign out" variant="secondary" onPress={signOut} />
          <Button
            label="Delete account"
            variant="destructive"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
          <EmergencyCallLink />
        </>
      }
    >
      <EmptyState
        icon={CalendarX}
        title="Nearish is for adults only"
        message={`You must be ${MINIMUM_AGE} or older, so this account can’t be used and no one can see it. If that’s a mistake, write to ${supportEmail}.`}
      />
    </Screen>
  );
}
