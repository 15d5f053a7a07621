import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import Building2 from 'lucide-react-native/icons/building-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { City } from '../../../api/cities';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import { createThemedStyles, spacing } from '../../../theme';
import { useBackAction } from '../hooks/useBackAction';
import { useCityMembers } from '../hooks/useCityMembers';
import { useCitySelection } from '../hooks/useCitySelection';
import { useDiscoveryFilters } from '../hooks/useDiscoveryFilters';
import { getListViewProps, type MemberList } from '../hooks/useMemberList';
import { formatCityTitle, getCityLabel } from '../lib/labels';
import {
  CELL_PADDING,
  CityGridSkeleton,
  CityMemberCard,
} from './CityMemberCard';
import { DiscoveryBanner } from './DiscoveryBanner';
import { DiscoveryToolbar } from './DiscoveryToolbar';
import { AgeCaption, NextPageFooter } from './ListStatus';

interface CityDiscoveryProps {
  city: City;
}

/** The Map tab in city mode. Needs no location permission. */
export function CityDiscovery({ city }: CityDiscoveryProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const list = useCityMembers(city.id);
  const { selectCity } = useCitySelection();
  const isOutdated = list.outdatedMs !== null;
  useBackAction(true, () => selectCity(null));

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.top}>
        <DiscoveryToolbar />
        <DiscoveryBanner list={list.entries ? list : null} />
      </View>
      <FlatList
        data={list.entries}
        extraData={isOutdated}
        numColumns={2}
        renderItem={({ item }) => (
          <CityMemberCard
            entry={item}
            locationLabel={getCityLabel(city, isOutdated)}
            isOutdated={isOutdated}
          />
        )}
        ListHeaderComponent={
          <View style={styles.heading}>
            <Text role="heading" variant="headline">
              {formatCityTitle(city)}
            </Text>
            {list.outdatedMs === null ? (
              <Text variant="footnote" color="textSecondary">
                Say hello before you arrive.
              </Text>
            ) : (
              <AgeCaption ageMs={list.outdatedMs} />
            )}
          </View>
        }
        ListEmptyComponent={<EmptyGrid city={city} list={list} />}
        ListFooterComponent={
          <NextPageFooter list={list}>
            <CityGridSkeleton cellCount={2} />
          </NextPageFooter>
        }
        {...getListViewProps(list)}
        contentContainerStyle={[
          styles.grid,
          { paddingBottom: tabBarHeight + spacing.sm },
        ]}
      />
    </View>
  );
}

function EmptyGrid({ city, list }: { city: City; list: MemberList }) {
  const navigation = useMainNavigation();
  const { activeCount, clearFilters } = useDiscoveryFilters();

  if (!list.entries) {
    return list.error ? (
      <ErrorState
        title={`Couldn’t load ${city.name}`}
        error={list.error}
        onRetry={list.refresh}
      />
    ) : (
      <CityGridSkeleton cellCount={6} />
    );
  }
  return activeCount > 0 ? (
    <EmptyState
      icon={SlidersHorizontal}
      title="No one here matches your filters"
      message={`Clear them to see everyone in ${city.name}.`}
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon={Building2}
      title="No one here right now"
      message="People appear here while they’re in town and visible."
      action={{
        label: 'Try another city',
        onPress: () => navigation.navigate('CityFilter'),
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  heading: {
    gap: spacing.xs,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: spacing.sm,
  },
  grid: { flexGrow: 1, paddingHorizontal: spacing.lg - CELL_PADDING },
}));
