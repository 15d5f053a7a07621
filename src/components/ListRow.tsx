import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, targetSize, type TextColor } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  iconColor?: TextColor;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  /** Secondary text before the chevron. */
  value?: string;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({ onPress, trailing, ...contentProps }: ListRowProps) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <ListRowContent {...contentProps} trailing={trailing} />
      </View>
    );
  }
  const chevron = <Icon icon={ChevronRight} color="textSecondary" />;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <ListRowContent
        {...contentProps}
        trailing={trailing === undefined ? chevron : trailing}
      />
    </Touchable>
  );
}

function ListRowContent({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  trailing,
  value,
  isDestructive = false,
}: Omit<ListRowProps, 'onPress'>) {
  const discColor = isDestructive ? 'dangerText' : iconColor;
  return (
    <>
      {leading ??
        (icon && <IconDisc icon={icon} size="sm" color={discColor} />)}
      <View style={styles.texts}>
        <Text
          align="left"
          weight={subtitle ? 'semibold' : 'medium'}
          color={isDestructive ? 'dangerText' : 'text'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="footnote" color="textSecondary">
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSize.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
