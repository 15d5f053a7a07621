import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text
        variant="caption"
        weight="bold"
        color="onFill"
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
