import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import {
  applyOpacity,
  createThemedStyles,
  radius,
  spacing,
  targetSize,
} from '../../../theme';

export interface ImageTileProps {
  uri: string;
  /** Such as "photo 2". Part of each control's screen-reader label. */
  label: string;
  hasError?: boolean;
  /** For a tile under about 130 points wide. */
  isCompact?: boolean;
  onRemove(): void;
  /** Sets the size. */
  style?: StyleProp<ViewStyle>;
  /** Shown at the foot of the tile. */
  children?: ReactNode;
}

export function ImageTile({
  uri,
  label,
  hasError = false,
  isCompact = false,
  onRemove,
  style,
  children,
}: ImageTileProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tile,
        isCompact && styles.compact,
        hasError && styles.invalid,
        style,
      ]}
    >
      <Image
        accessible
        aria-label={label}
        source={{ uri }}
        style={[StyleSheet.absoluteFill, hasError && styles.dimmed]}
      />
      <View style={[styles.footer, isCompact && styles.compactFooter]}>
        {children}
      </View>
      <Touchable
        aria-label={`Remove ${label}`}
        onPress={onRemove}
        style={[styles.removeButton, isCompact && styles.compactRemoveButton]}
      >
        <View style={styles.removeDisc}>
          <Icon icon={X} size="sm" color="onFill" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceRaised,
  },
  compact: { borderRadius: radius.lg },
  invalid: { borderWidth: 1.5, borderColor: colors.dangerText },
  dimmed: { opacity: 0.45 },
  footer: { padding: spacing.sm },
  compactFooter: { padding: spacing.xs },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: targetSize.sm,
    height: targetSize.sm,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
  compactRemoveButton: { padding: spacing.xs },
  removeDisc: {
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.scrim, 0.75),
  },
}));
