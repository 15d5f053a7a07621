import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import MailX from 'lucide-react-native/icons/mail-x';

import type { Me } from '../../../api/types';
import { hasSavedProfile } from '../../profile/lib/setupDraft';
import type { Topic } from '../components/TopicList';

const MEMBER_TOPICS: Topic[] = [
  {
    icon: EyeOff,
    title: 'Right away',
    body: 'You disappear from every map and chat. Your location, trusted contacts and live shares are erased.',
  },
  {
    icon: CalendarClock,
    title: 'After 28 days',
    body: 'Your profile, photos and messages are erased. Until then they stay out of sight, in case someone needs to make a report.',
  },
  {
    icon: Flag,
    title: 'What stays',
    body: 'Reports by you or about you stay with our team, with the copies they hold.',
  },
];

const NO_PROFILE_TOPICS: Topic[] = [
  {
    icon: LogOut,
    title: 'Right away',
    body: 'You’re signed out, and your email and password are erased.',
  },
  {
    icon: CalendarClock,
    title: 'After 28 days',
    body: 'Your date of birth and everything else you added are erased.',
  },
];

const INELIGIBLE_TOPIC: Topic = {
  icon: MailX,
  title: 'This email can’t join again',
  body: 'We keep a scrambled form of the address, only to recognize it.',
};

/** What deletion does to this account, and when. */
export function getDeletionTopics(me: Me): Topic[] {
  const topics = hasSavedProfile(me) ? MEMBER_TOPICS : NO_PROFILE_TOPICS;
  return me.status === 'ineligible' ? [...topics, INELIGIBLE_TOPIC] : topics;
}
