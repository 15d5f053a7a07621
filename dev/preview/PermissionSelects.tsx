import { useStore } from 'zustand';

import type { PermissionName, PermissionStatus } from '../../src/gateways';
import type { FakeDevice } from '../gateways';
import { Select } from './fields';

const LABELS: [PermissionName, string][] = [
  ['location', 'Location'],
  ['contacts', 'Contacts'],
  ['camera', 'Camera'],
  ['notifications', 'Notifications'],
];
const STATUSES: PermissionStatus[] = [
  'granted',
  'limited',
  'requestable',
  'blocked',
  'unavailable',
];

export function PermissionSelects({ device }: { device: FakeDevice }) {
  const permissions = useStore(device.store, state => state.permissions);
  return LABELS.map(([name, label]) => (
    <Select
      key={name}
      label={label}
      options={STATUSES}
      value={permissions[name]}
      onChange={status => device.update({ permissions: { [name]: status } })}
    />
  ));
}
