import { API_URL, expect, offsetPosition, test } from './support';
import { getPin, REFRESH_TIMEOUT } from './support/discovery';

test('a private place conceals a member until they leave it', async ({
  origin,
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana', { hidden: true });
  const bruno = await createMember('Bruno');
  const anaPhone = await openPhone(ana);
  const { page } = anaPhone;

  await page.getByRole('button', { name: 'Go visible' }).click();
  await page.getByRole('button', { name: 'Add a private place' }).click();
  const brunoPhone = await openPhone(bruno);
  await expect(getPin(brunoPhone.page, 'Ana')).toBeVisible();
  await page.getByRole('button', { name: 'Make this place private' }).click();
  await expect(getPin(brunoPhone.page, 'Ana')).toBeHidden(REFRESH_TIMEOUT);

  await anaPhone.restartApp();
  await expect(page.getByText('You’re near Home')).toBeVisible();
  await expect(getPin(page, 'Bruno')).toBeVisible();

  const position = offsetPosition(origin, { north: 950 });
  await anaPhone.updateDevice({ position });
  await brunoPhone.updateDevice({ position });
  await expect(getPin(brunoPhone.page, 'Ana')).toBeVisible(REFRESH_TIMEOUT);
});

test('a member with private places starts hidden on a new phone', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  await ana.api.put('/me/geofences', { usesGeofences: true });
  const { email, password } = ana;
  const { data: tokens } = await ana.api.post('/auth/login', {
    email,
    password,
  });

  const { page } = await openPhone({ ...ana, tokens });

  await expect(
    page.getByText('Your private places aren’t on this phone yet.'),
  ).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Hidden Mode' })).toBeChecked();
  expect((await bruno.api.get('/nearby')).data.results).toEqual([]);
});

test('a signed-in phone that has not heard of a private place exposes nobody', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana', { position: null });
  const bruno = await createMember('Bruno');
  const phone = await openPhone(ana, { device: { position: null } });
  const { page } = phone;
  await expect(page.getByText('Can’t find your location')).toBeVisible();
  await page.route(`${API_URL}/me`, route => route.abort());
  await ana.api.put('/me/geofences', { usesGeofences: true });

  await phone.updateDevice({ position: bruno.position });

  await expect(getPin(page, 'Bruno')).toBeVisible();
  expect((await bruno.api.get('/nearby')).data.results).toEqual([]);
});
