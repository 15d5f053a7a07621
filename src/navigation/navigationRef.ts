import { createNavigationContainerRef } from '@react-navigation/native';

import type { MainStackParamList } from './types';

/** For navigation that starts outside a screen, such as a notification press. */
export const navigationRef = createNavigationContainerRef<MainStackParamList>();
