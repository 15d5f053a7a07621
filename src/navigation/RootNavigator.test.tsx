import { act, render, screen } from '@testing-library/react-native';

import { closeRuntime, launchRuntime, launchSignedIn } from '../../dev/testing';
import '../../dev/testing/fakeSocket';
import { pressButton } from '../../dev/testing/forms';
import { serveList } from '../../dev/testing/reports';
import { LIA, serveSafetyRoutes } from '../../dev/testing/safety';
import { Providers } from '../app/Providers';
import { createShareTracker } from '../features/safety/lib/ShareTracker';
import type { Runtime } from '../session/runtime';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

beforeEach(() => {
  jest.useFakeTimers();
  serveSafetyRoutes([LIA]);
  serveList('/warnings', []);
  serveList('/reports', []);
});

async function renderRoot(runtime: Runtime) {
  render(
    <Providers runtime={runtime}>
      <RootNavigator />
    </Providers>,
  );
  await act(async () => {});
}

describe('after a moderator removed the last photo', () => {
  const me = { hasProfile: false, photos: [] };

  test('the Map tab leads to Edit profile', async () => {
    await renderRoot((await launchSignedIn({ me })).runtime);

    await pressButton('Add a photo');

    expect(navigationRef.getCurrentRoute()?.name).toBe('EditProfile');
  });

  test('Panic is available', async () => {
    await renderRoot((await launchSignedIn({ me })).runtime);
    act(() => navigationRef.navigate('Tabs', { screen: 'Safety' }));

    await pressButton('Panic');

    expect(screen.getByText('Panic starts in')).toBeOnTheScreen();
  });

  test('a share resumes after a restart', async () => {
    const { account, device, runtime } = await launchSignedIn({ me });
    account
      .getService(createShareTracker)
      .startShare({ kind: 'share', durationMinutes: 60, recipients: [LIA] });
    closeRuntime(runtime);

    await renderRoot(await launchRuntime(device));

    expect(device.getState().backgroundNotice).not.toBeNull();
  });
});
