import {
  API_URL,
  captureScreen,
  CITIES,
  DEMO_NAMES,
  expect,
  offsetPosition,
  test,
} from '../support';
import { browseCity, getPin } from '../support/discovery';

const LONG_NAME = 'Maria Eduarda Albuquerque Lins';
const LONG_BIO = `${'Architect, runner and coffee hunter ☕️. '.repeat(7)}Say hello!`;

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

test('profile', async ({ createMember, openPhone }) => {
  const interests = ['Coffee', 'Live music'];
  const maya = await createMember('Maya', { interests });
  await createMember('Ana', { verified: true, photoCount: 3 });
  await createMember(LONG_NAME, { bio: LONG_BIO });
  const bruno = await createMember('Bruno');
  const phone = await openPhone(maya);
  const { page } = phone;
  const back = page.getByRole('button', { name: 'Back', exact: true });

  await getPin(page, 'Ana').click();
  await expect(page.getByRole('heading', { name: 'Interests' })).toBeVisible();
  await captureScreen(page, 'profile-01');
  await back.click();

  await page.route(`${API_URL}/users/*`, () => {}, { times: 1 });
  await getPin(page, LONG_NAME).click();
  await captureScreen(page, 'profile-02-loading');
  await expect(page.getByText(LONG_BIO)).toBeVisible();
  await captureScreen(page, 'profile-03-long');
  await page.getByRole('button', { name: 'Block' }).click();
  await captureScreen(page, 'profile-04-block');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await back.click();

  await page.route(`${API_URL}/users/*`, route => route.abort(), { times: 2 });
  await getPin(page, 'Bruno').click();
  await expect(page.getByText('Couldn’t load the full profile')).toBeVisible();
  await captureScreen(page, 'profile-05-error');
  await bruno.api.post('/blocks', { userId: maya.id });
  await expect(page.getByText('This profile isn’t available')).toBeVisible();
  await captureScreen(page, 'profile-06-unavailable');
});

test('cities and filters', async ({ createMember, openPhone }) => {
  const maya = await createMember('Maya');
  for (const name of [LONG_NAME, ...DEMO_NAMES.slice(10, 17)]) {
    const verified = name.length % 2 === 0;
    await createMember(name, { position: CITIES['São Paulo'], verified });
  }
  const phone = await openPhone(maya);
  const { page } = phone;

  await page.getByRole('button', { name: 'Choose a city' }).click();
  await captureScreen(page, 'city-01-search');
  await page.getByRole('textbox', { name: 'City' }).fill('springf');
  await expect(page.getByText('Illinois, United States')).toBeVisible();
  await captureScreen(page, 'city-02-results');
  await page.getByRole('textbox', { name: 'City' }).fill('qqq');
  await captureScreen(page, 'city-03-no-results');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await browseCity(page, 'Reykjavík');
  await captureScreen(page, 'city-04-empty');
  await browseCity(page, 'São Paulo');
  await captureScreen(page, 'city-05-grid');
  await phone.updateDevice({ isOnline: false });
  await captureScreen(page, 'city-06-offline');
  await phone.updateDevice({ isOnline: true });
  await page.getByRole('button', { name: /^Change city/ }).click();
  await captureScreen(page, 'city-07-recent');
  await page.getByRole('button', { name: /^Near me/ }).click();

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('switch', { name: 'Verified only' }).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'filters-01');
  await page.getByRole('button', { name: 'Show people' }).click();
  await expect(page.getByText('Clear filters')).toBeVisible();
  await captureScreen(page, 'filters-02-no-match');
});
