import Building from 'lucide-react-native/icons/building';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Grid from 'lucide-react-native/icons/grid-3x3';
import House from 'lucide-react-native/icons/house';
import Radio from 'lucide-react-native/icons/radio';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Topic } from '../components/TopicList';

/** Each statement has its technical counterpart in docs/location-privacy.md. */
export const LOCATION_SECTIONS: { title: string; topics: Topic[] }[] = [
  {
    title: 'What others can learn',
    topics: [
      {
        icon: Shuffle,
        title: 'Pins are random',
        body: 'Your pin lands anywhere in their circle. They get no distance and no direction.',
      },
      {
        icon: Building,
        title: 'Your city',
        body: 'While you’re visible, people who browse your city see that you’re in it.',
      },
      {
        icon: Grid,
        title: 'We round your position',
        body: 'Who sees you depends only on which square of a grid you’re in, 60 to 70 m wide. Moving inside it changes nothing.',
      },
      {
        icon: TriangleAlert,
        iconColor: 'warning',
        title: 'The limit of that',
        body: 'Someone who fakes their GPS could work out your square while you’re visible, but not where you are in it. At home, use a private place.',
      },
    ],
  },
  {
    title: 'What you control',
    topics: [
      {
        icon: EyeOff,
        title: 'Hidden Mode',
        body: 'You’re on no map and in no city list, and can still browse and chat.',
      },
      {
        icon: House,
        title: 'Private places',
        body: 'Near a place you mark, you’re hidden automatically. The places stay on this phone.',
      },
    ],
  },
  {
    title: 'What we keep',
    topics: [
      {
        icon: Timer,
        title: 'Your last position, for 10 minutes',
        body: 'It’s sent only while Nearish is open, then deleted. We keep no history, and our moderators can’t see it.',
      },
      {
        icon: Radio,
        title: 'Live shares that you start',
        body: 'Share Location and Panic show your exact position to anyone with the link, until you stop them or they run out. If a Panic runs out, its last position stays for 24 hours.',
      },
    ],
  },
];
