import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe, renderScreen, server } from '../../../dev/testing';
import { serveList } from '../../../dev/testing/reports';
import { storedAppearance } from '../../storage/deviceValues';
import { SettingsScreen } from './SettingsScreen';

/** Resolves once the count of blocked users has loaded. */
async function renderSettings(options) {
  serveList('/blocks', [{ userId: 'user-1' }, { userId: 'user-2' }]);
  const rendered = await renderScreen(SettingsScreen, options);
  await screen.findByText('2');
  return rendered;
}

test.each([
  ['Preview profile', 'ProfilePreview'],
  ['Edit profile', 'EditProfile'],
  ['Request Verification', 'Verification'],
  ['Private places', 'Geofences'],
  ['Blocked users', 'BlockedUsers'],
  ['How location is protected', 'LocationPrivacy'],
  ['Your reports', 'ReportCases'],
  ['Community rules', 'CommunityRules'],
  ['About Nearish', 'About'],
  ['Delete account', 'DeleteAccount'],
])('%s opens %s', async (name, routeName) => {
  const { navigation } = await renderSettings({
    destinations: [routeName],
  });

  fireEvent.press(screen.getByRole('button', { name }));

  expect(navigation.getCurrentRoute().name).toBe(routeName);
});

test.each([
  ['pending', 'Verification in review'],
  ['verified', 'Verified'],
  ['rejected', 'Not verified'],
])('shows verification status %s', async (verificationStatus, title) => {
  await renderSettings({ me: { verificationStatus } });

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('counts the blocked users', async () => {
  await renderSettings();

  expect(
    screen.getByRole('button', { name: 'Blocked users' }),
  ).toHaveTextContent('Blocked users2');
});

test('turns Hidden Mode on', async () => {
  server.onPut('/me/hidden').reply(200, buildMe({ hidden: true }));
  await renderSettings();

  fireEvent.press(screen.getByRole('switch', { name: 'Hidden Mode' }));

  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'Hidden Mode' })).toBeChecked(),
  );
});

test('stores the appearance', async () => {
  const { runtime } = await renderSettings();

  fireEvent.press(screen.getByRole('radio', { name: 'Light' }));

  expect(runtime.deviceStorage.open(storedAppearance).get()).toBe('light');
});

test('opens a mail to support', async () => {
  const { device } = await renderSettings();

  fireEvent.press(screen.getByText('Contact support'));

  expect(device.getState().openedUrls).toEqual(['mailto:support@nearish.test']);
});

test('copies the support address on a device without a mail app', async () => {
  const { device } = await renderSettings();
  jest.spyOn(device.gateways.links, 'openUrl').mockResolvedValue(false);

  fireEvent.press(screen.getByText('Contact support'));

  await screen.findByText(/we copied support@nearish.test/);
  expect(device.getState().copiedTexts).toEqual(['support@nearish.test']);
});

test('saves the export as a JSON file', async () => {
  server.onGet('/me/export').reply(200, { reports: [] });
  const { device } = await renderSettings();

  fireEvent.press(screen.getByText('Download my data'));

  await screen.findByText('Your data is saved');
  const [file] = device.getState().savedFiles;
  expect(JSON.parse(file.content)).toEqual({ reports: [] });
});

test('explains a failed export', async () => {
  server.onGet('/me/export').networkError();
  await renderSettings();

  fireEvent.press(screen.getByText('Download my data'));

  expect(
    await screen.findByText(/^Couldn’t download your data/),
  ).toBeOnTheScreen();
});

test('asks before signing out', async () => {
  await renderSettings();

  fireEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText('Sign out of Nearish?')).toBeOnTheScreen();
});
