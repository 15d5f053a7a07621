import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import type { Gateways } from '../../../gateways';
import { EmergencyCallSheet } from './EmergencyCallSheet';

export function EmergencyCallButton({ gateways }: { gateways: Gateways }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        label="Emergency Call"
        icon={Phone}
        variant="emergency"
        onPress={() => setIsSheetVisible(true)}
      />
      <EmergencyCallSheet
        gateways={gateways}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
