import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { Providers } from '../../src/app/Providers';
import type { Runtime } from '../../src/session/runtime';
import { launchSignedIn, type SignedInOptions } from './testRuntime';

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

export interface RouteOptions {
  params?: object;
  /** Names of empty routes that the screen may navigate to. */
  destinations?: string[];
}

/** Renders `Screen` as the route "Subject", above an empty "Tabs" route. */
export async function renderInRuntime(
  runtime: Runtime,
  Screen: ComponentType<any>,
  { params, destinations = [] }: RouteOptions = {},
) {
  const navigation = createNavigationContainerRef<ParamListBase>();
  render(
    <Providers runtime={runtime}>
      <BottomTabBarHeightContext value={0}>
        <NavigationContainer
          ref={navigation}
          initialState={{
            routes: [{ name: 'Tabs' }, { name: 'Subject', params }],
          }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" component={Screen} />
            {['Tabs', ...destinations].map(name => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </BottomTabBarHeightContext>
    </Providers>,
  );
  await act(async () => {});
  return { navigation };
}

/** Signs in, then renders `Screen` with the app's providers. */
export async function renderScreen(
  Screen: ComponentType<any>,
  options: SignedInOptions & RouteOptions = {},
) {
  const signedIn = await launchSignedIn(options);
  const rendered = await renderInRuntime(signedIn.runtime, Screen, options);
  return { ...signedIn, ...rendered };
}
