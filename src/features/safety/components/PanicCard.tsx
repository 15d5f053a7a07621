import Siren from 'lucide-react-native/icons/siren';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  applyOpacity,
  createThemedStyles,
  radius,
  spacing,
} from '../../../theme';
import { COUNTDOWN_SECONDS } from '../lib/PanicCountdown';

const DESCRIPTION = `Opens a help text with your live location. You get ${COUNTDOWN_SECONDS}\u00a0s to cancel.`;

export function PanicCard({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label="Panic"
      accessibilityHint={DESCRIPTION}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Icon icon={Siren} size="xl" color="danger" />
        </View>
      </View>
      <View style={styles.texts}>
        <Text variant="headline" color="onFill">
          Panic
        </Text>
        <Text
          variant="footnote"
          weight="semibold"
          color="onFill"
          maxFontSizeMultiplier={1.4}
        >
          {DESCRIPTION}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 128,
    padding: spacing.lg,
    borderRadius: radius.xxl,
    backgroundColor: colors.danger,
  },
  halo: {
    padding: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.onFill, 0.18),
  },
  disc: {
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
