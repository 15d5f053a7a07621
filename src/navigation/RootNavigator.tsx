import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useContext } from 'react';

import { AccountContext } from '../context/AccountContext';
import { useIsOnboardingComplete } from '../features/profile/hooks/useIsOnboardingComplete';
import { useTheme } from '../theme';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';
import { navigationRef } from './navigationRef';
import { OnboardingNavigator } from './OnboardingNavigator';

export function RootNavigator() {
  const account = useContext(AccountContext);
  const { colors, colorScheme } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      {account ? <SignedInNavigator /> : <AuthNavigator />}
    </NavigationContainer>
  );
}

function SignedInNavigator() {
  const isOnboardingComplete = useIsOnboardingComplete();
  return isOnboardingComplete ? <MainNavigator /> : <OnboardingNavigator />;
}
