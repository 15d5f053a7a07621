import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { Icon } from '../../../components/Icon';
import type { ChatListItem } from '../lib/chatListItems';

type OwnStatus = Exclude<ChatListItem['status'], 'received'>;

const STATUS_ICONS = {
  pending: { icon: Clock, color: 'textSecondary' },
  refused: { icon: CircleAlert, color: 'dangerText' },
  awaitingReply: { icon: Hourglass, color: 'textSecondary' },
  sent: { icon: Check, color: 'textSecondary' },
  read: { icon: CheckCheck, color: 'primaryText' },
} as const;

export const STATUS_LABELS: Record<OwnStatus, string> = {
  pending: 'Pending',
  refused: 'Not sent',
  awaitingReply: 'Request sent',
  sent: 'Sent',
  read: 'Read',
};

/** Decorative: its row's label holds the `STATUS_LABELS` entry. */
export function StatusIcon({ status }: { status: OwnStatus }) {
  return <Icon size="xs" {...STATUS_ICONS[status]} />;
}
