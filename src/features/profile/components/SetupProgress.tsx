import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { SETUP_STEPS } from '../lib/setupDraft';

export function SetupProgress({ stepIndex }: { stepIndex: number }) {
  const styles = useStyles();
  const label = `${stepIndex + 1} of ${SETUP_STEPS.length}`;
  return (
    <View accessible aria-label={`Step ${label}`} style={styles.row}>
      {SETUP_STEPS.map((step, index) => (
        <View
          key={step}
          style={[styles.segment, index <= stepIndex && styles.reached]}
        />
      ))}
      <Text
        variant="caption"
        weight="semibold"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.primary },
  label: { marginLeft: spacing.md },
}));
