import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextColor } from '../theme';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  color?: TextColor;
  /** Secondary text at the trailing edge. */
  hint?: string;
}

export function SectionHeading({ title, color, hint }: SectionHeadingProps) {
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

/** A `SectionHeading` above its content. */
export function Section({
  children,
  ...headingProps
}: SectionHeadingProps & { children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} />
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
