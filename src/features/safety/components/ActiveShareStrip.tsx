import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radio from 'lucide-react-native/icons/radio';
import Siren from 'lucide-react-native/icons/siren';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SECOND_MS } from '../../../lib/time';
import { useNow } from '../../../lib/useNow';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { useRunningShares } from '../hooks/useShares';
import { getExpiryTime, type LocalShare } from '../lib/shares';
import { formatTimeLeft } from '../lib/shareText';

/** Sits above the tab bar while a share runs. */
export function ActiveShareStrip({ onPress }: { onPress(): void }) {
  const [share] = useRunningShares();
  return share ? <ShareStrip share={share} onPress={onPress} /> : null;
}

function ShareStrip({
  share,
  onPress,
}: {
  share: LocalShare;
  onPress(): void;
}) {
  const styles = useStyles();
  const now = useNow(10 * SECOND_MS);
  const isPanic = share.kind === 'panic';
  const color = isPanic ? 'onFill' : 'success';
  const title = isPanic ? 'Panic is on' : 'Sharing location';
  return (
    <Touchable
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.strip, isPanic && styles.panic]}
    >
      <Icon icon={isPanic ? Siren : Radio} size="sm" color={color} />
      <Text
        variant="footnote"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {`${title} · ${formatTimeLeft(getExpiryTime(share), now)} left`}
      </Text>
      <Icon icon={ChevronRight} size="sm" color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.success,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  panic: { borderColor: colors.danger, backgroundColor: colors.danger },
  label: { flex: 1 },
}));
