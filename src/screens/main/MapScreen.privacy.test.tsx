import { act, fireEvent, screen } from '@testing-library/react-native';

import { START_POSITION } from '../../../dev/gateways';
import { buildMe, renderScreen, server } from '../../../dev/testing';
import {
  advanceSeconds,
  buildEntry,
  getPutBodies,
  serveNearby,
  withDiscoveryServices,
} from '../../../dev/testing/discovery';
import { pressButton } from '../../../dev/testing/forms';
import type { Me } from '../../api/types';
import { createGeofenceStore } from '../../features/geofences/lib/GeofenceStore';
import { offsetPosition } from '../../lib/distance';
import { MapScreen } from './MapScreen';

const FAR_POSITION = offsetPosition(START_POSITION, { north: 1000 });
const UNCONFIRMED_MESSAGE = /you may be on the map until we connect/;
const OFFER_TITLE = 'Stay off the map at home?';

beforeEach(() => {
  jest.useFakeTimers();
  serveNearby([buildEntry('Ana')]);
});

async function renderMap(me: Partial<Me> = {}) {
  const rendered = await renderScreen(withDiscoveryServices(MapScreen), {
    me,
    destinations: ['Geofences'],
  });
  await advanceSeconds(1);
  return rendered;
}

function getHiddenSwitch() {
  return screen.getByRole('switch', { name: 'Hidden Mode' });
}

async function toggleHidden() {
  fireEvent.press(getHiddenSwitch());
  await advanceSeconds(1);
}

describe('Hidden Mode', () => {
  test('the invitation makes a hidden member visible', async () => {
    const { account } = await renderMap({ hidden: true });

    await pressButton('Go visible');

    expect(account.me.get().hidden).toBe(false);
  });

  test('the control keeps the confirmed value while a change is pending', async () => {
    server.onPut('/me/hidden').reply(() => new Promise(() => {}));
    await renderMap();

    await toggleHidden();

    expect(getHiddenSwitch()).toBeBusy();
    expect(getHiddenSwitch()).not.toBeChecked();
  });

  test('a failed change stays on screen until a retry succeeds', async () => {
    server.onPut('/me/hidden').networkError();
    await renderMap();
    await toggleHidden();
    await advanceSeconds(10);
    expect(screen.getByText('You’re not hidden yet')).toBeOnTheScreen();
    expect(getHiddenSwitch()).not.toBeChecked();
    server.onPut('/me/hidden').reply(200, buildMe({ hidden: true }));

    await pressButton('Retry');
    await advanceSeconds(1);

    expect(getHiddenSwitch()).toBeChecked();
    expect(screen.queryByText('You’re not hidden yet')).toBeNull();
  });

  test('a change whose response was lost is read back from the server', async () => {
    await renderMap({ hidden: true });
    server.onPut('/me/hidden').timeout();
    server.onGet('/me').reply(200, buildMe({ hidden: false }));

    await toggleHidden();

    expect(getHiddenSwitch()).not.toBeChecked();
  });

  test('a change that was read back is not reported as a failure', async () => {
    await renderMap({ hidden: true });
    server.onPut('/me/hidden').timeout();
    server.onGet('/me').reply(200, buildMe({ hidden: false }));

    await toggleHidden();

    expect(screen.queryByText(/still hidden/)).toBeNull();
  });

  describe('after going visible with no response and no read-back', () => {
    async function renderUnconfirmed() {
      const rendered = await renderMap({ hidden: true });
      server.onPut('/me/hidden').timeout();
      server.onGet('/me').timeout();
      await toggleHidden();
      return rendered;
    }

    test('claims nothing about being hidden', async () => {
      await renderUnconfirmed();

      expect(screen.getByText('You may be visible')).toBeOnTheScreen();
      expect(screen.queryByText(/You’re (still )?hidden/)).toBeNull();
      expect(getHiddenSwitch()).not.toBeChecked();
    });

    test('takes the next answer of the server', async () => {
      const { account } = await renderUnconfirmed();
      server.onGet('/me').reply(200, buildMe({ hidden: true }));

      await act(() => account.refreshMe());

      expect(screen.getByText('You’re hidden')).toBeOnTheScreen();
    });
  });

  test('going visible offline leaves the member hidden', async () => {
    const { device } = await renderMap({ hidden: true });
    act(() => device.update({ isOnline: false }));
    server.onPut('/me/hidden').networkError();
    server.onGet('/me').networkError();

    await toggleHidden();

    expect(getHiddenSwitch()).toBeChecked();
  });
});

describe('geofences', () => {
  test('accepting the offer opens Private places', async () => {
    const { navigation } = await renderMap({ hidden: true });
    await toggleHidden();

    await pressButton('Add a private place');

    expect(navigation.getCurrentRoute()?.name).toBe('Geofences');
  });

  test('the offer is made once', async () => {
    await renderMap({ hidden: true });
    await toggleHidden();
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
    await pressButton('Not now');

    await toggleHidden();
    await toggleHidden();

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('claims concealment only after the server has the report', async () => {
    const { account } = await renderMap();

    await act(() =>
      account.getService(createGeofenceStore).add('Home', START_POSITION),
    );
    expect(screen.getByText('You’re near Home')).toBeOnTheScreen();
    expect(screen.getByText(UNCONFIRMED_MESSAGE)).toBeOnTheScreen();

    await advanceSeconds(10);
    expect(screen.getByText(/you’re not on anyone’s map/)).toBeOnTheScreen();
  });

  test('reports a geofence that was just added before going visible', async () => {
    const { account } = await renderMap({ hidden: true });
    await act(() =>
      account.getService(createGeofenceStore).add('Home', START_POSITION),
    );

    await toggleHidden();

    expect(
      server.history.put.slice(-2).map(({ data }) => JSON.parse(data)),
    ).toMatchObject([{ insideGeofence: true }, { hidden: false }]);
  });

  test('a new device says why the member is hidden', async () => {
    await renderMap({ hidden: true, usesGeofences: true });

    expect(
      screen.getByText('Your private places aren’t on this phone yet.'),
    ).toBeOnTheScreen();
  });

  test('going visible on a new device needs a confirmation', async () => {
    await renderMap({ hidden: true, usesGeofences: true });

    await toggleHidden();
    expect(getPutBodies('/me/hidden')).toEqual([]);
    await pressButton('Go visible without them');
    await advanceSeconds(1);

    expect(getPutBodies('/me/geofences')).toEqual([{ usesGeofences: false }]);
    expect(getPutBodies('/me/hidden')).toEqual([{ hidden: false }]);
  });

  test('going visible first replaces a position reported while hidden', async () => {
    const { device } = await renderMap({ hidden: true });
    act(() => device.update({ position: FAR_POSITION }));

    await toggleHidden();

    expect(
      server.history.put.slice(-2).map(({ data }) => JSON.parse(data)),
    ).toMatchObject([FAR_POSITION, { hidden: false }]);
  });

  test('claims no concealment after an exit report whose response was lost', async () => {
    const { account, device } = await renderMap();
    await act(() =>
      account.getService(createGeofenceStore).add('Home', START_POSITION),
    );
    await advanceSeconds(20);
    server.onPut('/presence').timeout();

    await act(async () => device.update({ position: FAR_POSITION }));
    await act(async () => device.update({ position: START_POSITION }));

    expect(screen.getByText(UNCONFIRMED_MESSAGE)).toBeOnTheScreen();
  });

  test('a second device claims no concealment before its report is confirmed', async () => {
    const { account } = await renderMap();

    act(() => account.setMe({ usesGeofences: true }));

    expect(screen.getByText('You may still be on the map')).toBeOnTheScreen();
  });

  test('warns of an unreported entry while offline with nobody nearby', async () => {
    serveNearby([]);
    const { account, device } = await renderMap();
    act(() => device.update({ isOnline: false }));

    await act(() =>
      account.getService(createGeofenceStore).add('Home', START_POSITION),
    );

    expect(screen.getByText(UNCONFIRMED_MESSAGE)).toBeOnTheScreen();
  });
});
