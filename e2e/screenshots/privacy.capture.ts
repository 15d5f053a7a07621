import { captureScreen, expect, offsetPosition, test } from '../support';
import { getPin } from '../support/discovery';

test('private places', async ({ createMember, openPhone, origin }) => {
  const maya = await createMember('Maya');
  await createMember('Ana');
  const phone = await openPhone(maya);
  const { page } = phone;
  await expect(getPin(page, 'Ana')).toBeVisible();

  await phone.openTab('Profile');
  await page.getByRole('button', { name: /^Private places/ }).click();
  await captureScreen(page, 'geofences-01-empty');
  await page.getByRole('button', { name: 'Make this place private' }).click();
  await expect(page.getByText('Home is now a private place')).toBeVisible();
  await expect(page.getByText('Home is now a private place')).toBeHidden();
  await captureScreen(page, 'geofences-02-inside');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await phone.openTab('Map');
  await expect(page.getByText(/so you’re not on anyone’s map/)).toBeVisible();
  await captureScreen(page, 'geofences-03-map');

  await page.getByRole('button', { name: 'Manage' }).click();
  await phone.updateDevice({
    position: offsetPosition(origin, { north: 1000 }),
  });
  await captureScreen(page, 'geofences-04-outside');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('Visible', { exact: true })).toBeVisible();
  await phone.updateDevice({ isOnline: false, position: origin });
  await expect(page.getByText(/until we connect/)).toBeVisible();
  await captureScreen(page, 'geofences-04-unconfirmed');

  const { page: newPage } = await openPhone(maya);
  await expect(getPin(newPage, 'Ana')).toBeVisible();
  await captureScreen(newPage, 'geofences-05-new-phone');
  await newPage.getByRole('button', { name: 'Review' }).click();
  await captureScreen(newPage, 'geofences-06-missing');
});

test('blocked users', async ({ createMember, openPhone }) => {
  const maya = await createMember('Maya');
  const phone = await openPhone(maya);
  const { page } = phone;
  await phone.openTab('Profile');
  await page.getByRole('button', { name: /^Blocked users/ }).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await captureScreen(page, 'blocked-01-empty');

  for (const name of ['Bruno', 'Maria Eduarda Albuquerque Lins', 'ليلى 🌙']) {
    const member = await createMember(name);
    await maya.api.post('/blocks', { userId: member.id });
  }
  await expect(page.getByText('ليلى 🌙')).toBeVisible();
  await captureScreen(page, 'blocked-02-list');
  await page.getByRole('button', { name: 'Unblock Bruno' }).click();
  await captureScreen(page, 'blocked-03-confirm');
});
