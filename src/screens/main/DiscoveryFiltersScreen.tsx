import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useMe } from '../../context/AccountContext';
import { RangeSlider } from '../../features/discovery/components/RangeSlider';
import { useDiscoveryFilters } from '../../features/discovery/hooks/useDiscoveryFilters';
import {
  AGE_BOUNDS,
  countActiveFilters,
  formatAgeRange,
  NO_FILTERS,
} from '../../features/discovery/lib/filters';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { spacing } from '../../theme';

export function DiscoveryFiltersScreen() {
  const navigation = useMainNavigation();
  const { interests: ownInterests } = useMe();
  const { filters, saveFilters } = useDiscoveryFilters();
  const [draft, setDraft] = useState(filters);

  // On iOS, dragging the lower thumb would start the back gesture.
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  function toggleInterest(interest: string): void {
    const interests = draft.interests.includes(interest)
      ? draft.interests.filter(selected => selected !== interest)
      : [...draft.interests, interest];
    setDraft({ ...draft, interests });
  }

  function applyDraft(): void {
    saveFilters(draft);
    navigation.goBack();
  }

  const resetButton = countActiveFilters(draft) > 0 && (
    <Button
      label="Reset"
      variant="plain"
      size="sm"
      onPress={() => setDraft(NO_FILTERS)}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title="Filters" trailing={resetButton} />}
      footer={<Button label="Show people" onPress={applyDraft} />}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text role="heading" weight="semibold">
            Age
          </Text>
          <Text weight="bold" color="primaryText">
            {formatAgeRange(draft)}
          </Text>
        </View>
        <RangeSlider
          {...AGE_BOUNDS}
          value={[draft.minAge, draft.maxAge]}
          labels={['Minimum age', 'Maximum age']}
          onChange={([minAge, maxAge]) =>
            setDraft({ ...draft, minAge, maxAge })
          }
        />
      </Card>
      <RowGroup>
        <SwitchRow
          icon={BadgeCheck}
          title="Verified only"
          subtitle="People whose selfie matched their photos"
          isOn={draft.isVerifiedOnly}
          onChange={isVerifiedOnly => setDraft({ ...draft, isVerifiedOnly })}
        />
      </RowGroup>
      <Card style={styles.card}>
        <View>
          <Text role="heading" weight="semibold">
            Shared interests
          </Text>
          <Text variant="footnote" color="textSecondary">
            {ownInterests.length > 0
              ? 'People who share at least one that you pick'
              : 'Add interests to your profile to find people who share them.'}
          </Text>
        </View>
        {ownInterests.length > 0 ? (
          <ChipGroup>
            {ownInterests.map(interest => (
              <Chip
                key={interest}
                label={interest}
                isSelected={draft.interests.includes(interest)}
                onPress={() => toggleInterest(interest)}
              />
            ))}
          </ChipGroup>
        ) : (
          <Button
            label="Add interests"
            variant="secondary"
            size="sm"
            onPress={() => navigation.navigate('EditProfile')}
          />
        )}
      </Card>
      <Text variant="footnote" color="textSecondary" align="center">
        Filters change who you see, not who sees you.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
});
