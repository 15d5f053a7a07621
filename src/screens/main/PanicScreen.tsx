import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useService } from '../../context/AccountContext';
import { useGateways } from '../../context/RuntimeContext';
import { ActiveShareCard } from '../../features/safety/components/ActiveShareCard';
import { EmergencyCallButton } from '../../features/safety/components/EmergencyCallButton';
import { LocationAccessBanner } from '../../features/safety/components/LocationAccessBanner';
import { PanicCountdownView } from '../../features/safety/components/PanicCountdownView';
import { useRunningShares } from '../../features/safety/hooks/useShares';
import { createPanicCountdown } from '../../features/safety/lib/PanicCountdown';
import type { MainScreenProps } from '../../navigation/types';

/** The countdown, and after it the running panic. */
export function PanicScreen({ navigation }: MainScreenProps<'Panic'>) {
  const gateways = useGateways();
  const countdown = useService(createPanicCountdown);
  const { secondsLeft } = useStore(countdown.store);
  const panic = useRunningShares().find(share => share.kind === 'panic');
  const isOver = secondsLeft === null && !panic;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        // A notification press navigates; only Cancel and Back end a countdown.
        if (countdown.isRunning() && event.data.action.type === 'NAVIGATE') {
          event.preventDefault();
        } else {
          countdown.cancel();
        }
      }),
    [countdown, navigation],
  );

  useEffect(() => {
    if (isOver && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isOver, navigation]);

  if (secondsLeft !== null) {
    return (
      <PanicCountdownView
        secondsLeft={secondsLeft}
        onCancel={() => navigation.goBack()}
      />
    );
  }
  if (!panic) {
    return null;
  }
  return (
    <Screen
      header={<ScreenHeader title="Panic" />}
      footer={<EmergencyCallButton gateways={gateways} />}
    >
      <Text role="heading" variant="headline">
        Make sure your text was sent
      </Text>
      <Text color="textSecondary">
        Nearish can’t tell whether it went out, and it doesn’t contact the
        police for you.
      </Text>
      <LocationAccessBanner />
      <ActiveShareCard share={panic} />
    </Screen>
  );
}
