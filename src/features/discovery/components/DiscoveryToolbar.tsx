import Building2 from 'lucide-react-native/icons/building-2';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, View } from 'react-native';

import { CountBadge } from '../../../components/CountBadge';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { IconDisc } from '../../../components/IconDisc';
import { Text, type TextProps } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import {
  createThemedStyles,
  radius,
  spacing,
  targetSize,
  useTheme,
} from '../../../theme';
import { useCitySelection } from '../hooks/useCitySelection';
import { useDiscoveryFilters } from '../hooks/useDiscoveryFilters';
import { useHiddenMode } from '../hooks/useHiddenMode';
import { useIsWideWindow } from '../hooks/useIsWideWindow';
import { usePresence } from '../hooks/usePresence';

const MAX_SHORT_NAME_LENGTH = 6;

export function DiscoveryToolbar() {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <View style={styles.citySlot}>
        <CityControl />
      </View>
      <FilterControl />
      <HiddenControl />
    </View>
  );
}

function ControlLabel(props: TextProps) {
  const styles = useStyles();
  return (
    <Text
      variant="footnote"
      weight="bold"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.label}
      {...props}
    />
  );
}

function CityControl() {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { city, selectCity } = useCitySelection();
  const ownCityName = usePresence(state => state.city?.name);
  const isWide = useIsWideWindow();
  const openCityFilter = (): void => navigation.navigate('CityFilter');

  if (city) {
    return (
      <View style={[styles.pill, styles.activePill]}>
        <Touchable
          aria-label={`Change city, ${city.name}`}
          onPress={openCityFilter}
          style={[styles.cityContent, styles.selectedCityContent]}
        >
          {isWide && <Icon icon={Building2} size="sm" color="primaryText" />}
          <ControlLabel color="primaryText">{city.name}</ControlLabel>
        </Touchable>
        <IconButton
          icon={X}
          label="Back to people near me"
          variant="plain"
          onPress={() => selectCity(null)}
        />
      </View>
    );
  }
  const hasModeLabel =
    isWide && ownCityName && ownCityName.length <= MAX_SHORT_NAME_LENGTH;
  return (
    <Touchable
      aria-label="Choose a city"
      onPress={openCityFilter}
      style={[styles.pill, styles.cityContent]}
    >
      <Icon icon={Search} size="sm" color="primaryText" />
      <ControlLabel>
        {ownCityName ?? 'Near me'}
        {hasModeLabel && (
          <ControlLabel weight="regular" color="textSecondary">
            {'  Near me'}
          </ControlLabel>
        )}
      </ControlLabel>
      {isWide && <Icon icon={ChevronDown} size="sm" color="textSecondary" />}
    </Touchable>
  );
}

function FilterControl() {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { activeCount } = useDiscoveryFilters();
  const isActive = activeCount > 0;
  return (
    <Touchable
      aria-label={isActive ? `Filters, ${activeCount} active` : 'Filters'}
      onPress={() => navigation.navigate('DiscoveryFilters')}
      style={[styles.pill, styles.filter, isActive && styles.activePill]}
    >
      <Icon icon={SlidersHorizontal} color="primaryText" />
      {isActive && (
        <View style={styles.filterCount}>
          <CountBadge count={activeCount} />
        </View>
      )}
    </Touchable>
  );
}

const VISIBILITY_APPEARANCES = {
  visible: { label: 'Visible', icon: Eye, color: 'success' },
  hidden: { label: 'Hidden', icon: EyeOff, color: 'textSecondary' },
  insideGeofence: { label: 'Private', icon: House, color: 'primaryText' },
} as const;

function HiddenControl() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isHidden, isPending, setHidden } = useHiddenMode();
  const isInsideGeofence = usePresence(state => state.isConcealed);
  const shownState = isInsideGeofence ? 'insideGeofence' : 'visible';
  const { label, icon, color } =
    VISIBILITY_APPEARANCES[isHidden ? 'hidden' : shownState];
  return (
    <Touchable
      role="switch"
      aria-label="Hidden Mode"
      aria-checked={isHidden}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => setHidden(!isHidden)}
      style={[styles.pill, styles.hidden]}
    >
      {isPending ? (
        <ActivityIndicator color={colors.primaryText} style={styles.spinner} />
      ) : (
        <IconDisc icon={icon} size="sm" color={color} />
      )}
      <ControlLabel>{label}</ControlLabel>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  toolbar: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  citySlot: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: targetSize.sm + 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  activePill: { borderColor: colors.primaryText },
  cityContent: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  selectedCityContent: { minHeight: targetSize.sm, paddingRight: 0 },
  label: { flexShrink: 1 },
  filter: { width: targetSize.sm + 2, justifyContent: 'center' },
  filterCount: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
  hidden: {
    gap: spacing.sm,
    paddingLeft: spacing.xs + spacing.xxs,
    paddingRight: spacing.md,
  },
  spinner: { width: spacing.xxl },
}));
