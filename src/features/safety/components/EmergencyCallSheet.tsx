import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconDisc } from '../../../components/IconDisc';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { Gateways } from '../../../gateways';
import { logError } from '../../../lib/logError';
import { spacing } from '../../../theme';
import { FALLBACK_NUMBER, getEmergencyNumbers } from '../lib/emergencyNumbers';

interface EmergencyCallSheetProps {
  /** A prop, so that the sheet also works when the app failed to start. */
  gateways: Pick<Gateways, 'deviceInfo' | 'dialer'>;
  isVisible: boolean;
  onClose(): void;
}

export function EmergencyCallSheet({
  gateways,
  isVisible,
  onClose,
}: EmergencyCallSheetProps) {
  const [undialedNumber, setUndialedNumber] = useState<string | null>(null);

  async function dialNumber(number: string): Promise<void> {
    const isOpened = await gateways.dialer.openDialer(number).catch(error => {
      logError('Opening the dialer', error);
      return false;
    });
    if (isOpened) {
      onClose();
    } else {
      setUndialedNumber(number);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onClose}
      onClosed={() => setUndialedNumber(null)}
    >
      {undialedNumber === null ? (
        <CallOptions gateways={gateways} onDial={dialNumber} />
      ) : (
        <NumberDisplay number={undialedNumber} />
      )}
      <Button
        label={undialedNumber === null ? 'Cancel' : 'Close'}
        variant="plain"
        size="md"
        style={styles.close}
        onPress={onClose}
      />
    </Sheet>
  );
}

interface CallOptionsProps extends Pick<EmergencyCallSheetProps, 'gateways'> {
  onDial(number: string): void;
}

function CallOptions({ gateways, onDial }: CallOptionsProps) {
  const { regional, local } = getEmergencyNumbers(gateways.deviceInfo);
  const options = local ? [local, regional] : [regional];
  const offersFallback = options.every(
    ({ number }) => number !== FALLBACK_NUMBER,
  );
  return (
    <>
      <View style={styles.heading}>
        <IconDisc icon={Phone} size="lg" color="danger" />
        <Text role="heading" variant="title" align="center">
          Call the police?
        </Text>
        {local && (
          <Text color="textSecondary" align="center">
            Your phone’s time zone and region differ. Choose the country you’re
            in now.
          </Text>
        )}
      </View>
      <View style={styles.options}>
        {options.map(({ number, countryName }) => (
          <Button
            key={number}
            label={`Call ${number} · ${countryName}`}
            icon={Phone}
            variant="emergency"
            onPress={() => onDial(number)}
          />
        ))}
        {offersFallback && (
          <Button
            label={`Call ${FALLBACK_NUMBER} · Many countries`}
            variant="secondary"
            onPress={() => onDial(FALLBACK_NUMBER)}
          />
        )}
      </View>
    </>
  );
}

function NumberDisplay({ number }: { number: string }) {
  return (
    <View role="alert" style={styles.heading}>
      <Text role="heading" variant="title" align="center">
        This device can’t make calls
      </Text>
      <Text color="textSecondary" align="center">
        Call this number from any phone.
      </Text>
      <Text
        variant="countdown"
        color="dangerText"
        numberOfLines={1}
        adjustsFontSizeToFit
        selectable
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md },
  options: { gap: spacing.sm },
  close: { marginTop: -spacing.sm },
});
