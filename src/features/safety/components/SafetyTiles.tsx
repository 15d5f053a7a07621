import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/Card';
import type { IconComponent } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useGateways } from '../../../context/RuntimeContext';
import { spacing } from '../../../theme';
import { getEmergencyNumbers } from '../lib/emergencyNumbers';
import { EmergencyCallSheet } from './EmergencyCallSheet';

/** Above this text scale, a tile's title no longer fits half the width. */
const MAX_ROW_FONT_SCALE = 1.3;

export function SafetyTiles({ onShareLocation }: { onShareLocation(): void }) {
  const gateways = useGateways();
  const { fontScale } = useWindowDimensions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { regional, local } = getEmergencyNumbers(gateways.deviceInfo);
  const numbers = local
    ? `${local.number} or ${regional.number}`
    : regional.number;
  return (
    <View style={[styles.tiles, fontScale <= MAX_ROW_FONT_SCALE && styles.row]}>
      <SafetyTile
        icon={Phone}
        color="danger"
        title="Emergency Call"
        subtitle={`Police · ${numbers}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <SafetyTile
        icon={Navigation}
        color="primaryText"
        title="Share Location"
        subtitle="15 min, 1 h or 4 h"
        onPress={onShareLocation}
      />
      <EmergencyCallSheet
        gateways={gateways}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

interface SafetyTileProps {
  icon: IconComponent;
  color: 'danger' | 'primaryText';
  title: string;
  subtitle: string;
  onPress(): void;
}

function SafetyTile({
  icon,
  color,
  title,
  subtitle,
  onPress,
}: SafetyTileProps) {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <IconDisc icon={icon} color={color} />
        <View>
          <Text weight="bold">{title}</Text>
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
  tile: { flex: 1 },
  card: { flexGrow: 1, gap: spacing.md, paddingRight: spacing.xs },
});
