import { StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '../../../components/Chip';
import { findSharedInterests } from '../lib/interests';

interface InterestChipsProps {
  interests: string[];
  /** The viewer's interests. Those in common come first, highlighted. */
  sharedWith?: string[];
  maxCount?: number;
  isCentered?: boolean;
}

export function InterestChips({
  interests,
  sharedWith = [],
  maxCount,
  isCentered = false,
}: InterestChipsProps) {
  const shared = findSharedInterests(interests, sharedWith);
  return (
    <ChipGroup style={isCentered && styles.centered}>
      {[...new Set([...shared, ...interests])]
        .slice(0, maxCount)
        .map(interest => (
          <Chip
            key={interest}
            label={interest}
            isSelected={shared.includes(interest)}
          />
        ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
