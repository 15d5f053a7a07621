import { randomBytes, randomUUID } from 'node:crypto';

import {
  API_URL,
  captureScreen,
  expect,
  test,
  updateRows,
  type Member,
} from '../support';

/** Registers a share as the phone of `member` would. */
async function startShare(member: Member, kind: 'share' | 'panic') {
  const id = randomUUID();
  const token = randomBytes(16).toString('base64url');
  await member.api.post('/shares', {
    id,
    token,
    kind,
    durationMinutes: 240,
    elapsedSeconds: 0,
    contactIds: [],
    policeNumber: '190',
  });
  return {
    link: `${API_URL}/live/${token}`,
    putFix: (ageSeconds: number) =>
      member.api.put(`/shares/${id}/location`, {
        lat: -8.0631,
        lon: -34.8711,
        accuracyMeters: 12,
        batteryPercent: 64,
        recordedAt: new Date().toISOString(),
        ageSeconds,
      }),
    stop: () => member.api.delete(`/shares/${id}`),
    expire: () =>
      updateRows(
        'safety.LocationShare',
        { id },
        { expires_at: new Date().toISOString() },
      ),
  };
}

test('unknown link', async ({ page }) => {
  await page.goto(`${API_URL}/live/unknown`);
  await captureScreen(page, 'unknown-link');
});

test('panic', async ({ createMember, page }) => {
  const share = await startShare(await createMember('Maya'), 'panic');
  await page.goto(share.link);
  await captureScreen(page, 'panic-waiting');

  await share.putFix(180);
  await expect(page.getByText('No update for over 2 minutes')).toBeVisible();
  await captureScreen(page, 'panic-stale');

  await share.putFix(0);
  await expect(page.getByText(/^Live until/)).toBeVisible();
  await captureScreen(page, 'panic-live');

  await page.route(`${share.link}/location`, route => route.abort());
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'panic-offline');

  await page.unrouteAll();
  await share.expire();
  await expect(page.getByText('didn’t stop this alert')).toBeVisible();
  await captureScreen(page, 'panic-expired');

  await share.stop();
  await expect(page.getByText('stopped sharing')).toBeVisible();
  await captureScreen(page, 'stopped');
});

test('share with a long name', async ({ createMember, page }) => {
  const member = await createMember('Maximiliana Albuquerque Santos');
  const share = await startShare(member, 'share');
  await share.putFix(0);
  await page.goto(share.link);
  await captureScreen(page, 'share-live');

  await share.expire();
  await expect(page.getByText('Sharing has ended')).toBeVisible();
  await captureScreen(page, 'share-expired');
});

test('right-to-left name', async ({ createMember, page }) => {
  const share = await startShare(await createMember('ليلى 🌴'), 'panic');
  await share.putFix(0);
  await page.goto(share.link);
  await captureScreen(page, 'right-to-left-name');
});
