import { foldText } from '../../../lib/text';

export const SUGGESTED_INTERESTS = [
  'Coffee',
  'Live music',
  'Running',
  'Gym',
  'Travel',
  'Street food',
  'Festivals',
  'Networking',
  'Books',
  'Cinema',
  'Dancing',
  'Hiking',
  'Photography',
  'Football',
  'Cooking',
  'Board games',
  'Art',
  'Languages',
];

/** Ignores case, accents and spacing, as the server does. */
export function includesInterest(
  interests: string[],
  interest: string,
): boolean {
  return interests.map(foldText).includes(foldText(interest));
}

/** The items of `interests` that `otherInterests` also has. */
export function findSharedInterests(
  interests: string[],
  otherInterests: string[],
): string[] {
  return interests.filter(interest =>
    includesInterest(otherInterests, interest),
  );
}
