import { View } from 'react-native';

import type { Report } from '../../../api/reports';
import { Card } from '../../../components/Card';
import { SkeletonShape } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useDateFormatters } from '../../../context/RuntimeContext';
import {
  createThemedStyles,
  getTint,
  radius,
  spacing,
  useTheme,
} from '../../../theme';
import { CASE_STATES } from '../lib/caseStates';
import { formatReportTitle } from '../lib/describeReport';

export function CaseCard({ report }: { report: Report }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate } = useDateFormatters();
  const { label, color, explanation } = CASE_STATES[report.state];
  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <Text selectable variant="caption" color="textSecondary">
          {`${report.caseId} · ${formatDate(report.createdAt)}`}
        </Text>
        <View
          style={[styles.state, { backgroundColor: getTint(colors[color]) }]}
        >
          <Text variant="caption" weight="bold" color={color}>
            {label}
          </Text>
        </View>
      </View>
      <Text weight="bold">
        {formatReportTitle(report.category, report.reportedName)}
      </Text>
      <Text variant="footnote" numberOfLines={3}>
        {report.description}
      </Text>
      <View style={styles.divider} />
      <Text variant="footnote" color="textSecondary">
        {explanation}
      </Text>
    </Card>
  );
}

export function CaseCardSkeleton() {
  const styles = useStyles();
  return (
    <Card style={styles.skeleton}>
      <View style={styles.heading}>
        <SkeletonShape width="45%" />
        <SkeletonShape width={64} height={24} />
      </View>
      <SkeletonShape width="55%" height={16} />
      <SkeletonShape width="90%" />
      <SkeletonShape width="70%" />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.xs },
  skeleton: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  state: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  divider: {
    height: 1,
    marginVertical: spacing.sm,
    backgroundColor: colors.border,
  },
}));
