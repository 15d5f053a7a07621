import Cake from 'lucide-react-native/icons/cake';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ImageOff from 'lucide-react-native/icons/image-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { TopicList, type Topic } from './TopicList';

const RULES: Topic[] = [
  {
    icon: Cake,
    title: 'Adults only',
    body: 'You must be 18 or older to be here.',
  },
  {
    icon: UserRoundCheck,
    title: 'Be yourself',
    body: 'Use your own photos and your real age. Don’t pose as anyone else.',
  },
  {
    icon: HeartHandshake,
    title: 'Be kind',
    body: 'No harassment, threats or hate, in the app or in person.',
  },
  {
    icon: Hand,
    title: 'Take no for an answer',
    body: 'Nobody owes you a reply. Silence is an answer too.',
  },
  {
    icon: MapPinOff,
    title: 'Nearby isn’t an invitation',
    body: 'Don’t look for, follow or approach someone who hasn’t agreed to meet.',
  },
  {
    icon: ImageOff,
    title: 'Keep it decent',
    body: 'No nudity or violence in profiles, and no sexual messages that weren’t asked for.',
  },
  {
    icon: MegaphoneOff,
    title: 'No selling or scams',
    body: 'Don’t advertise, ask for money or offer anything illegal.',
  },
];

/** Needs no account and no navigator. The caller supplies the scroll view. */
export function CommunityRules() {
  return (
    <View style={styles.rules}>
      <Text color="textSecondary">
        The people you see here are a short walk away. These rules keep that a
        good thing.
      </Text>
      <TopicList topics={RULES} />
      <Text variant="footnote" color="textSecondary">
        Our team reviews every report. Breaking a rule can lead to a warning or
        a permanent ban, and we never say who reported.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ rules: { gap: spacing.lg } });
