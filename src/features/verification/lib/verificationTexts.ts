import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Sun from 'lucide-react-native/icons/sun';

import type { IconComponent } from '../../../components/Icon';
import type { TextColor } from '../../../theme';
import type { Topic } from '../../settings/components/TopicList';
import type { VerificationStatus } from './verificationRules';

interface VerificationText {
  icon: IconComponent;
  color: TextColor;
  row: { title: string; subtitle: string };
  intro: { title: string; message: string };
  topics: Topic[];
}

const CAMERA_TOPIC: Topic = {
  icon: Camera,
  title: 'One selfie, taken now',
  body: 'Your phone may ask to use the camera. Nearish uses it for this selfie only.',
};

const LIGHT_TOPIC: Topic = {
  icon: Sun,
  title: 'Face the light',
  body: 'Take off sunglasses and hats.',
};

const PRIVACY_TOPIC: Topic = {
  icon: Lock,
  title: 'Only our team sees it',
  body: 'It never appears on your profile, and it’s deleted once it’s reviewed.',
};

export const VERIFICATION_TEXTS: Record<VerificationStatus, VerificationText> =
  {
    none: {
      icon: BadgeCheck,
      color: 'primaryText',
      row: {
        title: 'Request Verification',
        subtitle: 'Send a selfie to get the badge.',
      },
      intro: {
        title: 'Show it’s really you',
        message:
          'Our team compares a selfie with your photos. If they match, you get the badge.',
      },
      topics: [CAMERA_TOPIC, LIGHT_TOPIC, PRIVACY_TOPIC],
    },
    pending: {
      icon: Clock,
      color: 'warning',
      row: {
        title: 'Verification in review',
        subtitle: 'Your selfie is with our team.',
      },
      intro: {
        title: 'Your selfie is in review',
        message: 'There’s nothing more to do. The result will show up here.',
      },
      topics: [PRIVACY_TOPIC],
    },
    verified: {
      icon: BadgeCheck,
      color: 'success',
      row: { title: 'Verified', subtitle: 'Your profile shows the badge.' },
      intro: {
        title: 'You’re verified',
        message:
          'People see the badge beside your name. Your selfie has been deleted.',
      },
      topics: [
        {
          icon: Images,
          title: 'Keeping the badge',
          body: 'Keep at least one of the photos that we reviewed. If you replace them all, send a new selfie.',
        },
      ],
    },
    rejected: {
      icon: BadgeAlert,
      color: 'dangerText',
      row: {
        title: 'Not verified',
        subtitle: 'We couldn’t match your selfie. Try again.',
      },
      intro: {
        title: 'We couldn’t match your selfie',
        message: 'We’ve deleted it, and you can send a new one.',
      },
      topics: [
        {
          icon: Images,
          title: 'Check your photos',
          body: 'They should be of you, with your face easy to see.',
        },
        LIGHT_TOPIC,
        CAMERA_TOPIC,
      ],
    },
  };
