import Badge from 'lucide-react-native/icons/badge';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { formatNameAndAge } from '../lib/text';
import { spacing, useTheme } from '../theme';
import { Text, type TextProps } from './Text';

function VerifiedBadge({ size = 18 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Verified" style={styles.badge}>
      <Badge size={size} color={colors.primary} fill={colors.primary} />
      <View style={styles.tick}>
        <Check size={size * 0.55} color={colors.onFill} strokeWidth={4} />
      </View>
    </View>
  );
}

interface MemberNameProps extends Pick<
  TextProps,
  'variant' | 'color' | 'weight'
> {
  name: string;
  age?: number;
  isVerified: boolean;
}

/** "Ana, 27" and the badge, on one line. */
export function MemberName({
  name,
  age,
  isVerified,
  weight = 'bold',
  ...textProps
}: MemberNameProps) {
  return (
    <View style={styles.row}>
      <Text
        numberOfLines={1}
        ellipsizeMode={age === undefined ? 'tail' : 'middle'}
        weight={weight}
        style={styles.name}
        {...textProps}
      >
        {age === undefined ? name : formatNameAndAge(name, age)}
      </Text>
      {isVerified && <VerifiedBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    flexShrink: 1,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
  badge: { alignItems: 'center', justifyContent: 'center' },
  tick: { position: 'absolute' },
});
