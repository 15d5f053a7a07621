import Check from 'lucide-react-native/icons/check';
import { Image, View, type ImageSourcePropType } from 'react-native';

import { applyOpacity, createThemedStyles, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export const PIN_SIZE = 48;

interface PhotoPinProps {
  source: ImageSourcePropType;
  isVerified?: boolean;
  size?: number;
}

export function PhotoPin({
  source,
  isVerified = false,
  size = PIN_SIZE,
}: PhotoPinProps) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, { width: size, height: size }]}>
      <Image source={source} style={styles.photo} />
      {isVerified && (
        <View style={styles.tick}>
          <Icon icon={Check} size="xs" color="onFill" />
        </View>
      )}
    </View>
  );
}

export function OwnPositionDot({ isMuted = false }: { isMuted?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.halo, isMuted && styles.mutedHalo]}>
      <View style={[styles.dot, isMuted && styles.mutedDot]} />
    </View>
  );
}

export function RadiusLabel({ isMuted = false }: { isMuted?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.label, isMuted && styles.mutedLabel]}>
      <Text
        variant="caption"
        weight="bold"
        color={isMuted ? 'textSecondary' : 'primaryText'}
        maxFontSizeMultiplier={1.3}
      >
        300 m
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pin: {
    padding: 2.5,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
    boxShadow: `0px 2px 8px ${colors.shadow}`,
  },
  photo: {
    width: '100%',
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  tick: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.onFill,
    backgroundColor: colors.primary,
  },
  halo: {
    padding: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.primary, 0.3),
  },
  mutedHalo: { backgroundColor: applyOpacity(colors.textSecondary, 0.25) },
  dot: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.onFill,
    backgroundColor: colors.primary,
  },
  mutedDot: { backgroundColor: colors.textSecondary },
  label: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.primaryText,
    backgroundColor: colors.surface,
  },
  mutedLabel: { borderColor: colors.textSecondary },
}));
