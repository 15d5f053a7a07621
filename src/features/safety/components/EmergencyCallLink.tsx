import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useGateways } from '../../../context/RuntimeContext';
import { spacing, targetSize } from '../../../theme';
import { EmergencyCallSheet } from './EmergencyCallSheet';

/** For the screens outside the tabs. Needs no account. */
export function EmergencyCallLink() {
  const gateways = useGateways();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsSheetVisible(true)} style={styles.link}>
        <Icon icon={Phone} size="sm" color="dangerText" />
        <Text variant="footnote" weight="medium" color="textSecondary">
          Emergency call
        </Text>
      </Touchable>
      <EmergencyCallSheet
        gateways={gateways}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    minHeight: targetSize.sm,
    paddingHorizontal: spacing.lg,
  },
});
