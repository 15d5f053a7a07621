import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { EmergencyCallButton } from '../features/safety/components/EmergencyCallButton';
import type { Gateways } from '../gateways';

interface RecoveryScreenProps {
  gateways: Gateways;
  onRetry(): void;
}

/** Shown after a render or start-up error, so it uses no runtime context. */
export function RecoveryScreen({ gateways, onRetry }: RecoveryScreenProps) {
  return (
    <Screen
      footer={
        <>
          <Button
            label="Reopen Nearish"
            icon={RotateCw}
            onPress={() => onRetry()}
          />
          <EmergencyCallButton gateways={gateways} />
        </>
      }
    >
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="Nearish hit a problem and had to stop this screen. Your chats and drafts are still saved."
      />
    </Screen>
  );
}
