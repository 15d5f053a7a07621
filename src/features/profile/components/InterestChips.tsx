import { Chip, ChipGroup } from '../../../components/Chip';
import { findSharedInterests } from '../lib/interests';

interface InterestChipsProps {
  interests: string[];
  /** The viewer's interests. Those in common come first, highlighted. */
  sharedWith?: string[];
}

export function InterestChips({
  interests,
  sharedWith = [],
}: InterestChipsProps) {
  const shared = findSharedInterests(interests, sharedWith);
  return (
    <ChipGroup>
      {[...new Set([...shared, ...interests])].map(interest => (
        <Chip
          key={interest}
          label={interest}
          isSelected={shared.includes(interest)}
        />
      ))}
    </ChipGroup>
  );
}
