import type { AppearancePreference } from '../theme';
import type { StoredValueDefinition } from './StoredValue';

export const storedAppearance: StoredValueDefinition<AppearancePreference> = {
  name: 'appearance',
  initialValue: 'system',
};
