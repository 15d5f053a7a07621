import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextColor } from '../theme';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  color?: TextColor;
  /** Secondary text at the trailing edge. */
  hint?: string;
}

export function SectionHeader({ title, color, hint }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="footnote" weight="bold" color={color}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** A `SectionHeader` above its content. */
export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
