import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Footnote } from './Footnote';
import { useAnnouncement } from './useAnnouncement';

/** The sentence beside an invalid field. Renders nothing without `message`. */
export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  return message ? (
    <Footnote
      role="alert"
      icon={CircleAlert}
      color="dangerText"
      text={message}
    />
  ) : null;
}
