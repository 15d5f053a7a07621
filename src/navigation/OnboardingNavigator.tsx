import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { FormProvider } from 'react-hook-form';

import { useMe } from '../context/AccountContext';
import { useSetupForm } from '../features/profile/hooks/useSetupForm';
import type { SetupStep } from '../features/profile/lib/setupDraft';
import { DeleteAccountScreen } from '../screens/main/DeleteAccountScreen';
import { BioScreen } from '../screens/onboarding/BioScreen';
import { BirthDateScreen } from '../screens/onboarding/BirthDateScreen';
import { IneligibleScreen } from '../screens/onboarding/IneligibleScreen';
import { InterestsScreen } from '../screens/onboarding/InterestsScreen';
import { LocationScreen } from '../screens/onboarding/LocationScreen';
import { NameScreen } from '../screens/onboarding/NameScreen';
import { PhotosScreen } from '../screens/onboarding/PhotosScreen';
import { useStackOptions } from './useStackOptions';

type OnboardingRoute = SetupStep | 'Ineligible' | 'DeleteAccount';
type OnboardingStackParamList = Record<OnboardingRoute, undefined>;

export type OnboardingScreenProps =
  NativeStackScreenProps<OnboardingStackParamList>;

const Stack = createNativeStackNavigator<OnboardingStackParamList>();

export function OnboardingNavigator() {
  const isIneligible = useMe().status === 'ineligible';
  const { form, initialStep } = useSetupForm();
  const stackOptions = useStackOptions();
  return (
    <FormProvider {...form}>
      <Stack.Navigator
        initialRouteName={isIneligible ? 'Ineligible' : initialStep}
        // A resumed setup has no earlier routes, so Back replaces the current one.
        screenOptions={{ ...stackOptions, animationTypeForReplace: 'pop' }}
      >
        {isIneligible ? (
          <Stack.Screen name="Ineligible" component={IneligibleScreen} />
        ) : (
          <>
            <Stack.Screen name="BirthDate" component={BirthDateScreen} />
            <Stack.Screen name="Name" component={NameScreen} />
            <Stack.Screen name="Photos" component={PhotosScreen} />
            <Stack.Screen name="Bio" component={BioScreen} />
            <Stack.Screen name="Interests" component={InterestsScreen} />
            <Stack.Screen name="Location" component={LocationScreen} />
          </>
        )}
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </FormProvider>
  );
}
