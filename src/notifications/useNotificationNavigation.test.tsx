import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { createFakeDevice, type FakeDevice } from '../../dev/gateways';
import { buildMe, launchSignedIn } from '../../dev/testing';
import { Providers } from '../app/Providers';
import { navigationRef } from '../navigation/navigationRef';
import { useNotificationNavigation } from './useNotificationNavigation';

const Stack = createNativeStackNavigator();
const CHAT_TARGET = {
  screen: 'chat',
  accountId: buildMe().id,
  userId: 'user-ana',
} as const;

function EmptyScreen() {
  return null;
}

function Navigator() {
  useNotificationNavigation();
  return (
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={EmptyScreen} />
      <Stack.Screen name="Chat" component={EmptyScreen} />
    </Stack.Navigator>
  );
}

async function renderApp(device: FakeDevice = createFakeDevice()) {
  const { runtime } = await launchSignedIn({ device });
  render(
    <Providers runtime={runtime}>
      <NavigationContainer ref={navigationRef}>
        <Navigator />
      </NavigationContainer>
    </Providers>,
  );
  await act(async () => {});
  return device;
}

test('a press that launched the app opens the thread above the tabs', async () => {
  const device = createFakeDevice();
  device.emitNotificationPress(CHAT_TARGET);

  await renderApp(device);

  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Chat', params: { userId: 'user-ana' } },
  ]);
});

test('a notification of another account opens nothing', async () => {
  const device = await renderApp();

  act(() =>
    device.emitNotificationPress({ ...CHAT_TARGET, accountId: 'user-other' }),
  );

  expect(navigationRef.getCurrentRoute()?.name).toBe('Tabs');
});

test('the live share notice returns to the Safety tab', async () => {
  const device = await renderApp();
  act(() => device.emitNotificationPress(CHAT_TARGET));

  act(() => device.emitNotificationPress({ screen: 'securityCenter' }));

  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs', params: { screen: 'Safety' } },
  ]);
});
