import {
  API_URL,
  captureScreen,
  CITIES,
  DEMO_NAMES,
  expect,
  offsetPosition,
  test,
} from '../support';
import { getPin } from '../support/discovery';

const LONG_NAME = 'Maria Eduarda Albuquerque Lins';

test('map with members', async ({ createMember, openPhone }) => {
  const position = offsetPosition(CITIES.Recife, { east: -1000 });
  const maya = await createMember('Maya', { position });
  for (const [index, name] of DEMO_NAMES.slice(0, 10).entries()) {
    const options = { position, verified: index % 2 === 0, photoCount: 3 };
    await createMember(name, options);
  }
  const phone = await openPhone(maya);
  const { page } = phone;
  await expect(getPin(page, 'Ana')).toBeVisible();
  await captureScreen(page, 'map-01-visible');

  await page.getByRole('button', { name: 'See all', exact: true }).click();
  await captureScreen(page, 'map-02-half');
  await page.getByRole('switch', { name: 'Hidden Mode' }).click();
  await expect(page.getByText('You’re hidden')).toBeVisible();
  await captureScreen(page, 'map-03-hidden-half');
  await page.getByRole('button', { name: 'See less' }).click();
  await captureScreen(page, 'map-04-hidden');
  await page.getByRole('button', { name: 'Go visible' }).click();
  await expect(page.getByText('Stay off the map at home?')).toBeVisible();
  await captureScreen(page, 'map-05-offer');
  await page.getByRole('button', { name: 'Not now' }).click();

  await phone.updateDevice({ isOnline: false });
  await captureScreen(page, 'map-06-offline');
  await page.getByRole('switch', { name: 'Hidden Mode' }).click();
  await expect(page.getByText(/^You’re still visible/)).toBeVisible();
  await expect(page.getByText(/^You’re still visible/)).toBeHidden();
  await captureScreen(page, 'map-07-hide-failed');

  await phone.updateDevice({ isOnline: true });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('You’re hidden')).toBeVisible();
  await page.route(`${API_URL}/me{,/hidden}`, route => route.abort());
  await page.getByRole('button', { name: 'Go visible' }).click();
  await expect(page.getByText(/so you may be visible/)).toBeVisible();
  await expect(page.getByText(/so you may be visible/)).toBeHidden();
  await captureScreen(page, 'map-07-visibility-unconfirmed');

  const largeTextPhone = await openPhone(maya, {
    textScale: 2,
    hasMapTiles: false,
  });
  await expect(getPin(largeTextPhone.page, 'Ana')).toBeVisible();
  await captureScreen(largeTextPhone.page, 'map-08-large-text-no-tiles');
});

test('crowd', async ({ createMember, openPhone }) => {
  const maya = await createMember('Maya');
  for (const name of [LONG_NAME, 'ليلى 🌙', ...DEMO_NAMES.slice(0, 52)]) {
    await createMember(name, { verified: name.length % 3 === 0 });
  }
  const { page } = await openPhone(maya);
  const overflowPin = page.getByRole('button', { name: /more people/ });
  await expect(overflowPin).toBeVisible();
  await captureScreen(page, 'map-09-crowd');
  await overflowPin.click();
  await captureScreen(page, 'map-10-full');
});

test('map without members', async ({ createMember, openPhone }) => {
  const maya = await createMember('Maya');
  const phone = await openPhone(maya);
  const { page } = phone;
  await expect(page.getByText('No one nearby right now')).toBeVisible();
  await captureScreen(page, 'state-01-empty');
  await page.getByRole('switch', { name: 'Hidden Mode' }).click();
  await captureScreen(page, 'state-02-empty-hidden');
  await phone.updateDevice({ position: null });
  await captureScreen(page, 'state-03-no-fix');

  for (const location of ['requestable', 'limited', 'blocked'] as const) {
    const device = { permissions: { location } };
    const deniedPhone = await openPhone(maya, { device });
    await expect(deniedPhone.page.getByText('Browse a city')).toBeVisible();
    await captureScreen(deniedPhone.page, `state-04-permission-${location}`);
  }
});

test('map loading and failing', async ({ createMember, openPhone, origin }) => {
  const maya = await createMember('Maya');
  const phone = await openPhone(maya, { device: { fixAgeSeconds: 600 } });
  const { page } = phone;
  await expect(page.getByText('Looking around…')).toBeVisible();
  await captureScreen(page, 'state-05-loading');

  await page.route(`${API_URL}/nearby*`, route =>
    route.fulfill({ status: 500, json: { code: 'server_error' } }),
  );
  await phone.updateDevice({ position: origin, fixAgeSeconds: 0 });
  await expect(page.getByText('Couldn’t load who’s nearby')).toBeVisible();
  await captureScreen(page, 'state-06-error');
});
