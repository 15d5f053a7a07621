import { View } from 'react-native';

import { useGateways } from '../context/RuntimeContext';
import { applyOpacity, createThemedStyles, radius } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

/** A setting whose whole row is the switch. */
export function SwitchRow({
  isOn,
  disabled,
  onChange,
  ...rowProps
}: SwitchRowProps) {
  const styles = useStyles();
  const { haptics } = useGateways();

  function handlePress(): void {
    haptics.trigger('selection');
    onChange(!isOn);
  }

  const track = (
    <View
      style={[styles.track, isOn && styles.trackOn, disabled && styles.busy]}
    >
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      disabled={disabled}
      onPress={handlePress}
    >
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.textSecondary, 0.45),
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  busy: { opacity: 0.5 },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
}));
