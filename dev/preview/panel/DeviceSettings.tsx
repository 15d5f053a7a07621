import { useStore } from 'zustand';

import type { FakeDevice } from '../../gateways';
import { NumberField, Select, Toggle } from '../fields';

const TOGGLES = [
  ['isOnline', 'Online'],
  ['isForeground', 'App in the foreground'],
  ['hasSms', 'Has a text composer'],
  ['hasDialer', 'Has a dialer'],
  ['uses24HourClock', '24-hour clock'],
] as const;

const SELECTS = [
  ['region', 'Region', 'BR US PT GB DE FR IN JP AU MX ZA AQ'.split(' ')],
  ['locale', 'Locale', ['en-US', 'en-GB', 'pt-BR', 'de-DE', 'ja-JP', 'ar-EG']],
  ['timeZone', 'Time zone', Intl.supportedValuesOf('timeZone')],
] as const;

export function DeviceSettings({ device }: { device: FakeDevice }) {
  const state = useStore(device.store);
  return (
    <section>
      <h2>Device</h2>
      {TOGGLES.map(([name, label]) => (
        <Toggle
          key={name}
          label={label}
          value={state[name]}
          onChange={value => device.update({ [name]: value })}
        />
      ))}
      {SELECTS.map(([name, label, options]) => (
        <Select
          key={name}
          label={label}
          options={options}
          value={state[name]}
          onChange={value => device.update({ [name]: value })}
        />
      ))}
      <NumberField
        label="Battery (%)"
        min={0}
        max={100}
        value={state.batteryPercent ?? 0}
        onChange={batteryPercent => device.update({ batteryPercent })}
      />
    </section>
  );
}
