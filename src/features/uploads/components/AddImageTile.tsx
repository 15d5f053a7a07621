import Plus from 'lucide-react-native/icons/plus';

import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import {
  applyOpacity,
  createThemedStyles,
  radius,
  spacing,
} from '../../../theme';

interface AddImageTileProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Leaves the label to screen readers. */
  isCompact?: boolean;
}

export function AddImageTile({
  label,
  isCompact = false,
  style,
  ...props
}: AddImageTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.tile, isCompact && styles.compact, style]}
      {...props}
    >
      <IconDisc icon={Plus} />
      {!isCompact && (
        <Text
          variant="footnote"
          weight="bold"
          color="primaryText"
          align="center"
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.primaryText, 0.45),
    backgroundColor: colors.surface,
  },
  compact: { borderRadius: radius.lg },
}));
