import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { CodePurpose } from '../features/auth/lib/credentialRules';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { EmailScreen } from '../screens/auth/EmailScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { CommunityRulesScreen } from '../screens/main/CommunityRulesScreen';
import { useStackOptions } from './useStackOptions';

type AuthStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  Email: { purpose: CodePurpose; email?: string };
  Code: { purpose: CodePurpose; email: string };
  CommunityRules: undefined;
};

export type AuthScreenProps<RouteName extends keyof AuthStackParamList> =
  NativeStackScreenProps<AuthStackParamList, RouteName>;

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
    </Stack.Navigator>
  );
}
