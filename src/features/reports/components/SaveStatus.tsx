import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { IconNote } from './IconNote';

export function SaveStatus({ hasFailed }: { hasFailed: boolean }) {
  return hasFailed ? (
    <IconNote icon={CircleAlert} color="dangerText" text="Not saved" />
  ) : (
    <IconNote icon={Check} color="success" text="Draft saved" />
  );
}
