import {
  API_URL,
  captureScreen,
  CITIES,
  DEMO_NAMES,
  expect,
  test,
} from '../support';
import { browseCity, getPin } from '../support/discovery';

const LONG_NAME = 'Maria Eduarda Albuquerque Lins';
const LONG_BIO = `${'Architect, runner and coffee hunter ☕️. '.repeat(7)}Say hello!`;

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
