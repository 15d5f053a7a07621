import { useStore } from 'zustand';

import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useRuntime } from '../../../context/RuntimeContext';
import { runDetached } from '../../../lib/logError';
import { storedAppearance } from '../../../storage/deviceValues';

const OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSettings() {
  const appearance = useRuntime().deviceStorage.open(storedAppearance);
  const preference = useStore(appearance.store);
  return (
    <Section title="Appearance" color="textSecondary">
      <SegmentedControl
        label="Appearance"
        options={OPTIONS}
        value={preference}
        onChange={value =>
          runDetached('Storing the appearance', appearance.set(value))
        }
      />
    </Section>
  );
}
