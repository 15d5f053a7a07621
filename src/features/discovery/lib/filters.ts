import type { MemberListParams } from '../../../api/discovery';
import type { StoredValueDefinition } from '../../../storage/StoredValue';

/** A `maxAge` of `max` sets no upper bound. */
export const AGE_BOUNDS = { min: 18, max: 70 };

export interface DiscoveryFilters {
  minAge: number;
  maxAge: number;
  isVerifiedOnly: boolean;
  /** A member matches with any one of these. */
  interests: string[];
}

export const NO_FILTERS: DiscoveryFilters = {
  minAge: AGE_BOUNDS.min,
  maxAge: AGE_BOUNDS.max,
  isVerifiedOnly: false,
  interests: [],
};

export const storedFilters: StoredValueDefinition<DiscoveryFilters> = {
  name: 'discoveryFilters',
  initialValue: NO_FILTERS,
};

export function buildListParams(filters: DiscoveryFilters): MemberListParams {
  const { minAge, maxAge, isVerifiedOnly, interests } = filters;
  return {
    ...(minAge > AGE_BOUNDS.min && { minAge }),
    ...(maxAge < AGE_BOUNDS.max && { maxAge }),
    ...(isVerifiedOnly && { verified: true }),
    ...(interests.length > 0 && { interest: interests }),
  };
}

/** The age range, verification and interests count as one filter each. */
export function countActiveFilters(filters: DiscoveryFilters): number {
  const { minAge, maxAge, verified, interest } = buildListParams(filters);
  return [minAge ?? maxAge, verified, interest].filter(Boolean).length;
}

/** "25–35", "25+", "Any age" */
export function formatAgeRange(filters: DiscoveryFilters): string {
  const { minAge, maxAge } = buildListParams(filters);
  if (maxAge === undefined) {
    return minAge === undefined ? 'Any age' : `${minAge}+`;
  }
  return minAge === maxAge ? `${maxAge}` : `${filters.minAge}–${maxAge}`;
}
