import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import History from 'lucide-react-native/icons/history';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { City } from '../../api/cities';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Icon, type IconComponent } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCitySearch } from '../../features/discovery/hooks/useCitySearch';
import { useCitySelection } from '../../features/discovery/hooks/useCitySelection';
import { formatCityRegion } from '../../features/discovery/lib/labels';
import { formatCount } from '../../lib/text';
import { useMainNavigation } from '../../navigation/useMainNavigation';

const MAX_QUERY_LENGTH = 100;

interface CityChoiceProps {
  onSelect(city: City | null): void;
}

export function CityFilterScreen() {
  const navigation = useMainNavigation();
  const { selectCity } = useCitySelection();
  const [text, setText] = useState('');
  const query = text.trim();

  function handleSelect(city: City | null): void {
    selectCity(city);
    navigation.goBack();
  }

  const clearButton = text !== '' && (
    <IconButton
      icon={X}
      label="Clear search"
      variant="plain"
      onPress={() => setText('')}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader>
          <TextField
            label="City"
            isLabelHidden
            placeholder="Search for a city"
            icon={Search}
            trailing={clearButton}
            value={text}
            onChangeText={setText}
            maxLength={MAX_QUERY_LENGTH}
            autoFocus
            autoCorrect={false}
            autoCapitalize="words"
            enterKeyHint="search"
          />
        </ScreenHeader>
      }
    >
      {query === '' ? (
        <CitySuggestions onSelect={handleSelect} />
      ) : (
        <CityResults query={query} onSelect={handleSelect} />
      )}
    </Screen>
  );
}

function CitySuggestions({ onSelect }: CityChoiceProps) {
  const { city, recentCities, clearRecentCities } = useCitySelection();
  return (
    <>
      <RowGroup>
        <ListRow
          icon={LocateFixed}
          title="Near me"
          subtitle="People within 300 m of you"
          trailing={city ? null : <Icon icon={Check} color="primaryText" />}
          onPress={() => onSelect(null)}
        />
      </RowGroup>
      {recentCities.length === 0 ? (
        <View>
          <EmptyState
            icon={Globe}
            title="Going somewhere?"
            message="See who’s in a city and say hello before you arrive."
          />
        </View>
      ) : (
        <View>
          <View style={styles.recentHeader}>
            <SectionHeading title="Recent" color="textSecondary" />
            <Button
              label="Clear"
              aria-label="Clear recent cities"
              variant="plain"
              size="sm"
              onPress={clearRecentCities}
            />
          </View>
          <CityRows cities={recentCities} icon={History} onSelect={onSelect} />
        </View>
      )}
    </>
  );
}

function CityResults({ query, onSelect }: CityChoiceProps & { query: string }) {
  const { data: cities, error, refetch } = useCitySearch(query);
  useAnnouncement(cities && formatCount(cities.length, 'city', 'cities'));

  if (cities?.length) {
    return <CityRows cities={cities} icon={MapPin} onSelect={onSelect} />;
  }
  // The wrapper keeps each state at the top, clear of the keyboard.
  return (
    <View>
      {cities && (
        <EmptyState
          icon={SearchX}
          title="No city by that name"
          message="Check the spelling, or try the nearest larger city."
        />
      )}
      {!cities && error && (
        <ErrorState
          title="Couldn’t search cities"
          error={error}
          onRetry={refetch}
        />
      )}
      {!cities && !error && <SkeletonRows rowCount={4} avatarSize={32} />}
    </View>
  );
}

interface CityRowsProps extends CityChoiceProps {
  cities: City[];
  icon: IconComponent;
}

function CityRows({ cities, icon, onSelect }: CityRowsProps) {
  const { city: selectedCity } = useCitySelection();
  return (
    <RowGroup>
      {cities.map(city => (
        <ListRow
          key={city.id}
          icon={icon}
          title={city.name}
          subtitle={formatCityRegion(city)}
          trailing={
            city.id === selectedCity?.id ? (
              <Icon icon={Check} color="primaryText" />
            ) : null
          }
          onPress={() => onSelect(city)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  recentHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
