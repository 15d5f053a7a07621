import { act, screen } from '@testing-library/react-native';

import { launchSignedIn, renderInRuntime } from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/forms';
import { serveSafetyRoutes } from '../../../dev/testing/safety';
import { createPanicCountdown } from '../../features/safety/lib/PanicCountdown';
import { PanicScreen } from './PanicScreen';

beforeEach(() => jest.useFakeTimers());

async function renderCountdown() {
  serveSafetyRoutes();
  const { account, runtime } = await launchSignedIn();
  const countdown = account.getService(createPanicCountdown);
  countdown.start();
  return { countdown, ...(await renderInRuntime(runtime, PanicScreen)) };
}

test('Cancel ends the countdown', async () => {
  const { countdown } = await renderCountdown();

  await pressButton('Cancel');

  expect(countdown.isRunning()).toBe(false);
});

test('a notification press leaves the countdown on screen', async () => {
  const { navigation } = await renderCountdown();

  act(() => navigation.navigate('Tabs', undefined, { pop: true }));

  expect(screen.getByText('Panic starts in')).toBeOnTheScreen();
});
