import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { MainStackParamList } from './types';

export type MainNavigation = NativeStackNavigationProp<MainStackParamList>;

export function useMainNavigation(): MainNavigation {
  return useNavigation<MainNavigation>();
}
