import { API_URL, expect, test } from './support';

function requestHealth(url) {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    request.onload = () => resolve('load');
    request.onerror = () => resolve('error');
    request.open('GET', url);
    request.send();
  });
}

test('the preview stays signed in after a restart', async ({
  createMember,
  openPhone,
}) => {
  const phone = await openPhone(await createMember('Ana'));
  await expect(phone.page.getByRole('tablist')).toBeVisible();

  await phone.restartApp();

  await expect(phone.page.getByRole('tablist')).toBeVisible();
});

test('the preview reaches the server only while the device is online', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const url = `${API_URL}/health`;
  expect(await phone.page.evaluate(requestHealth, url)).toBe('load');

  await phone.updateDevice({ isOnline: false });

  expect(await phone.page.evaluate(requestHealth, url)).toBe('error');
});

test('the device panel controls the phone in its frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByLabel('App in the foreground').uncheck();

  await expect(
    page.frameLocator('iframe').getByText('Nearish is in the background.'),
  ).toBeVisible();
});
