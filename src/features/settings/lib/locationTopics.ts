import Ban from 'lucide-react-native/icons/ban';
import Building from 'lucide-react-native/icons/building';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Grid from 'lucide-react-native/icons/grid-3x3';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Radio from 'lucide-react-native/icons/radio';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Topic } from '../components/TopicList';

/** Must stay consistent with docs/location-privacy.md. */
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
        body: 'While you’re visible, anyone who browses your city sees that you’re in it, and so that you used Nearish in the last 10 minutes.',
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
        body: 'While you’re visible, someone who fakes their GPS could find your square from anywhere, and follow you from one to the next. So could someone who walks around you. At home, use a private place or Hidden Mode.',
      },
    ],
  },
  {
    title: 'What you control',
    topics: [
      {
        icon: EyeOff,
        title: 'Hidden Mode',
        body: 'You’re on no map and in no city list, and can still browse and chat. Closing the app isn’t the same: you stay listed for 10 minutes.',
      },
      {
        icon: Ban,
        title: 'Blocking',
        body: 'You disappear for that account. They could look for you from another one, which Hidden Mode prevents.',
      },
      {
        icon: House,
        title: 'Private places',
        body: 'Near a place you mark, you’re on no map and in no city list. The places stay on this phone. Watching where you vanish over many days could still show the neighbourhood.',
      },
    ],
  },
  {
    title: 'Where your position goes',
    topics: [
      {
        icon: Timer,
        title: 'Your last position, for 10 minutes',
        body: 'It’s sent while Nearish is open, in Hidden Mode too, then deleted. We keep no history, and our moderators can’t see it.',
      },
      {
        icon: MapIcon,
        title: 'The map itself',
        body: 'Streets load from Mapbox, which sees the area that your map shows.',
      },
      {
        icon: Radio,
        title: 'Live shares that you start',
        body: 'Share Location and Panic show your exact position to anyone with the link, until you stop them or they run out. If a Panic runs out, its last position stays for 24 hours.',
      },
    ],
  },
];
