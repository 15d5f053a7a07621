import {
  type HapticFeedbackTypes,
  trigger,
} from 'react-native-haptic-feedback';

import type { HapticEffect, HapticsGateway } from '..';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  heavyImpact: 'impactHeavy',
};

export const hapticsGateway: HapticsGateway = {
  trigger: effect => trigger(FEEDBACK_TYPES[effect]),
};
