import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { useDateFormatters } from '../../../context/RuntimeContext';
import { MINUTE_MS } from '../../../lib/time';
import { useNow } from '../../../lib/useNow';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { formatDay } from '../lib/chatDates';

export function DayDivider({ dayStart }: { dayStart: number }) {
  const styles = useStyles();
  const label = formatDay(dayStart, useNow(MINUTE_MS), useDateFormatters());
  return (
    <View style={styles.row}>
      <View style={styles.pill}>
        <Text
          role="heading"
          variant="caption"
          weight="medium"
          color="textSecondary"
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
